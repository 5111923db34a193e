import {
  type GeocodeRequest,
  geocodeRequestSchema,
  type GeocodeResponse,
} from '@hereabouts/shared/contract';
import { Controller, Get, Inject, Query } from '@nestjs/common';
import { PlacesService } from './places.service';

@Controller('v1/geocode')
export class GeocodeController {
  constructor(@Inject(PlacesService) private readonly placesService: PlacesService) {}

  @Get()
  async geocodeText(
    @Query({ schema: geocodeRequestSchema }) request: GeocodeRequest,
  ): Promise<GeocodeResponse> {
    return { destinations: await this.placesService.geocodeText(request) };
  }
}

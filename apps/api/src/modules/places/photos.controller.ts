import { type PhotoRequest, photoRequestSchema } from '@hereabouts/shared/contract';
import { Controller, Get, Inject, Query, Redirect } from '@nestjs/common';
import { RateLimitMultiplier } from '../../common/http/rate-limit.module';
import { PlacesService } from './places.service';

// One screen loads a photo for each visible row.
const PHOTO_RATE_LIMIT_MULTIPLIER = 10;

@Controller('v1/photos')
@RateLimitMultiplier(PHOTO_RATE_LIMIT_MULTIPLIER)
export class PhotosController {
  constructor(@Inject(PlacesService) private readonly placesService: PlacesService) {}

  @Get()
  @Redirect()
  async redirectToPhoto(
    @Query({ schema: photoRequestSchema }) request: PhotoRequest,
  ): Promise<{ url: string }> {
    return { url: await this.placesService.getPhotoUrl(request) };
  }
}

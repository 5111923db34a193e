import { type DynamicModule, Module } from '@nestjs/common';
import { GeocodeController } from './geocode.controller';
import { PhotosController } from './photos.controller';
import { PLACES_SOURCE, type PlacesSource } from './places-source';
import { PlacesController } from './places.controller';
import { PlacesService } from './places.service';

@Module({
  controllers: [PlacesController, GeocodeController, PhotosController],
  providers: [PlacesService],
})
export class PlacesModule {
  static register(source: PlacesSource): DynamicModule {
    return { module: PlacesModule, providers: [{ provide: PLACES_SOURCE, useValue: source }] };
  }
}

import type { Language } from '@hereabouts/shared/constants';
import type {
  Destination,
  DetailsResponse,
  GeocodeRequest,
  PhotoRequest,
  Place,
  SearchRequest,
} from '@hereabouts/shared/contract';
import { getDefaultRankBy } from '@hereabouts/shared/ranking';
import { Inject, Injectable } from '@nestjs/common';
import { PLACES_SOURCE, type PlacesSource } from './places-source';
import { selectSearchResults } from './search-results';

@Injectable()
export class PlacesService {
  constructor(@Inject(PLACES_SOURCE) private readonly source: PlacesSource) {}

  async searchPlaces(request: SearchRequest): Promise<Place[]> {
    const rankBy = request.rankBy ?? getDefaultRankBy(request.radiusM);
    const places = await this.source.searchPlaces({ ...request, rankBy });
    return selectSearchResults(places, request);
  }

  async getDetails(placeId: string, language: Language): Promise<DetailsResponse> {
    // The calls must be concurrent to share one billed provider request.
    const [place, reviews] = await Promise.all([
      this.source.getDetails(placeId, language),
      this.source.getReviews(placeId, language),
    ]);
    return { place, reviews };
  }

  geocodeText(request: GeocodeRequest): Promise<Destination[]> {
    return this.source.geocodeText(request);
  }

  getPhotoUrl(request: PhotoRequest): Promise<string> {
    return this.source.getPhotoUrl(request);
  }
}

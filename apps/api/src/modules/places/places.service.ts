import type { Language } from '@hereabouts/shared/constants';
import type {
  Destination,
  DetailsResponse,
  GeocodeRequest,
  PhotoRequest,
  Place,
  SearchRequest,
} from '@hereabouts/shared/contract';
import { Inject, Injectable } from '@nestjs/common';
import { PLACES_SOURCE, type PlacesSource } from './places-source';
import { selectSearchResults } from './search-results';

// A source returns one page, so ranking by distance gives the same places at any wider radius.
const MAX_DISTANCE_RANKING_RADIUS_M = 1000;

function getDefaultRankBy(radiusM: number): SearchRequest['rankBy'] {
  return radiusM <= MAX_DISTANCE_RANKING_RADIUS_M ? 'distance' : 'popularity';
}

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

import type {
  Destination,
  DetailsResponse,
  Place,
  Review,
  SearchRequest,
} from '@hereabouts/shared/contract';
import { calculateDistanceM } from '@hereabouts/shared/geo';
import type { NetworkMonitor } from '../../src/services/interfaces/NetworkMonitor';
import { type PlacesApi, PlacesApiError } from '../../src/services/interfaces/PlacesApi';

export interface ApiData {
  places?: Place[];
  reviews?: Review[];
  destinations?: Destination[];
}

export function createFakePlacesApi(
  { places = [], reviews = [], destinations = [] }: ApiData,
  network: NetworkMonitor,
): jest.Mocked<PlacesApi> {
  function sendResponse<Body>(body: Body | undefined): Promise<Body> {
    if (network.isOffline()) {
      return Promise.reject(new PlacesApiError('failed'));
    }
    return body ? Promise.resolve(body) : Promise.reject(new PlacesApiError('notFound'));
  }

  function findPlaces(request: SearchRequest): Place[] {
    return places
      .filter((place) => calculateDistanceM(request, place) <= request.radiusM)
      .filter(({ name }) => name.includes(request.query ?? ''))
      .map((place) => ({ ...place, photoRefs: place.photoRefs.slice(0, 1) }));
  }

  function findDetails(placeId: string): DetailsResponse | undefined {
    const place = places.find(({ id }) => id === placeId);
    return place && { place, reviews: reviews.filter((review) => review.placeId === placeId) };
  }

  return {
    searchPlaces: jest.fn((request) => sendResponse(findPlaces(request))),
    getDetails: jest
      .fn()
      .mockImplementation((placeId: string) => sendResponse(findDetails(placeId))),
    geocodeText: jest.fn(({ query }) =>
      sendResponse(destinations.filter(({ name }) => name.startsWith(query))),
    ),
    buildPhotoUrl: jest
      .fn()
      .mockImplementation((photoRef: string) => `https://api.example/${photoRef}`),
  };
}

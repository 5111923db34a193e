import type { Language } from '@hereabouts/shared/constants';
import type {
  Destination,
  DetailsResponse,
  GeocodeRequest,
  Place,
  SearchRequest,
} from '@hereabouts/shared/contract';

/** `unavailable` is a quota or a denial; `failed` is a timeout or any other failure. */
export type PlacesApiErrorKind = 'notFound' | 'unavailable' | 'failed';

export class PlacesApiError extends Error {
  readonly kind: PlacesApiErrorKind;

  constructor(kind: PlacesApiErrorKind, options?: ErrorOptions) {
    super(`Places API request failed with kind ${kind}`, options);
    this.kind = kind;
  }
}

export function getErrorKind(error: unknown): PlacesApiErrorKind {
  return error instanceof PlacesApiError ? error.kind : 'failed';
}

/** Every request settles within 8 s and rejects with a `PlacesApiError`. */
export interface PlacesApi {
  searchPlaces: (request: SearchRequest) => Promise<Place[]>;
  getDetails: (placeId: string, language: Language) => Promise<DetailsResponse>;
  geocodeText: (request: GeocodeRequest) => Promise<Destination[]>;
  buildPhotoUrl: (photoRef: string, widthPx: number) => string;
}

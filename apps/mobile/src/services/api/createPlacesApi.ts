import type { DetailsResponse, GeocodeResponse, SearchResponse } from '@hereabouts/shared/contract';
import { type AxiosInstance, isAxiosError } from 'axios';
import { type PlacesApi, PlacesApiError, type PlacesApiErrorKind } from '../interfaces/PlacesApi';

const REQUEST_TIMEOUT_MS = 8000;
const ERROR_KINDS_BY_STATUS: Record<number, PlacesApiErrorKind> = {
  403: 'unavailable',
  404: 'notFound',
  429: 'unavailable',
};
// 504 is absent: the API waits 6 s for the provider, which leaves no time for a second attempt.
const RETRYABLE_STATUSES = [502, 503];

function getResponseStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

function isRetryable(error: unknown): boolean {
  const status = getResponseStatus(error);
  return status === undefined || RETRYABLE_STATUSES.includes(status);
}

export function createPlacesApi(httpClient: AxiosInstance): PlacesApi {
  /** Retries once. Both attempts share one timeout, so the caller has an answer within it. */
  async function fetchJson<Body>(path: string, params: object): Promise<Body> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const config = { params, signal: controller.signal };
    try {
      const response = await httpClient.get<Body>(path, config).catch((error: unknown) => {
        if (controller.signal.aborted || !isRetryable(error)) {
          throw error;
        }
        return httpClient.get<Body>(path, config);
      });
      return response.data;
    } catch (error) {
      const kind = ERROR_KINDS_BY_STATUS[getResponseStatus(error) ?? 0] ?? 'failed';
      throw new PlacesApiError(kind, { cause: error });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    searchPlaces: async (request) =>
      (await fetchJson<SearchResponse>('/v1/places', request)).places,
    getDetails: (placeId, language) =>
      fetchJson<DetailsResponse>(`/v1/places/${encodeURIComponent(placeId)}`, { language }),
    geocodeText: async (request) =>
      (await fetchJson<GeocodeResponse>('/v1/geocode', request)).destinations,
    buildPhotoUrl: (photoRef, widthPx) =>
      httpClient.getUri({ url: '/v1/photos', params: { photoRef, widthPx } }),
  };
}

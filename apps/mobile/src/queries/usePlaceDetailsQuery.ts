import type { Language } from '@hereabouts/shared/constants';
import type { DetailsResponse } from '@hereabouts/shared/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocale } from '../i18n/LocaleProvider';
import type { PlacesApi } from '../services/interfaces/PlacesApi';
import { useServices } from '../services/ServicesContext';

interface DetailsQueryOptions {
  queryKey: string[];
  queryFn: () => Promise<DetailsResponse>;
}

export function buildDetailsQueryOptions(
  placesApi: PlacesApi,
  placeId: string,
  language: Language,
): DetailsQueryOptions {
  return {
    queryKey: ['placeDetails', placeId, language],
    queryFn: () => placesApi.getDetails(placeId, language),
  };
}

export function usePlaceDetailsQuery(placeId: string): UseQueryResult<DetailsResponse> {
  const { placesApi } = useServices();
  const { language } = useLocale();
  return useQuery(buildDetailsQueryOptions(placesApi, placeId, language));
}

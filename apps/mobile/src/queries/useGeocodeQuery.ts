import type { Destination } from '@hereabouts/shared/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocale } from '../i18n/LocaleProvider';
import { useServices } from '../services/ServicesContext';

export function useGeocodeQuery(query: string): UseQueryResult<Destination[]> {
  const { placesApi } = useServices();
  const { language } = useLocale();
  return useQuery({
    queryKey: ['geocode', query.toLowerCase(), language],
    queryFn: () => placesApi.geocodeText({ query, language }),
  });
}

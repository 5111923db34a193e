import type { Place, SearchRequest } from '@hereabouts/shared/contract';
import { type QueryClient, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useLocale } from '../i18n/LocaleProvider';
import { useServices } from '../services/ServicesContext';

const QUERY_NAME = 'placeSearch';

/** It has no category: one response holds all four, so that switching category costs no request. */
type PlaceSearch = Omit<SearchRequest, 'language' | 'category'>;

export function usePlaceSearchQuery(search: PlaceSearch | null): UseQueryResult<Place[]> {
  const { placesApi } = useServices();
  const { language } = useLocale();
  return useQuery({
    queryKey: [QUERY_NAME, search, language],
    queryFn: search ? () => placesApi.searchPlaces({ ...search, language }) : skipToken,
    // Screens stay mounted under others, and would search again at every change in Settings.
    subscribed: useIsFocused(),
  });
}

/** Returns the newest copy of a place among the search results that are already cached. */
export function findSearchResult(queryClient: QueryClient, placeId: string): Place | undefined {
  return queryClient
    .getQueriesData<Place[]>({ queryKey: [QUERY_NAME] })
    .flatMap(([, places]) => places?.find(({ id }) => id === placeId) ?? [])
    .sort((first, second) => Date.parse(second.fetchedAt) - Date.parse(first.fetchedAt))[0];
}

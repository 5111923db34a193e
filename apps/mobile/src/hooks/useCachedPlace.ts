import type { Place } from '@hereabouts/shared/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { findSearchResult } from '../queries/usePlaceSearchQuery';
import type { AppStores } from '../stores/createStores';
import type { PlaceSummary } from '../stores/placeSummary';
import { useStores } from '../stores/StoresContext';

interface CachedPlace {
  searchResult: Place | undefined;
  summary: PlaceSummary | undefined;
}

function findSummary(stores: AppStores, placeId: string): PlaceSummary | undefined {
  const { savedPlaces } = stores.savedPlaces.getState();
  const { invites } = stores.invites.getState();
  const { trips } = stores.trips.getState();
  return (
    [...savedPlaces, ...invites].find((record) => record.placeId === placeId)?.place ??
    trips.find((trip) => trip.savedPlaceIds.includes(placeId))?.placesById[placeId]
  );
}

/** Returns what the app knew of a place when the screen opened, without a request. */
export function useCachedPlace(placeId: string): CachedPlace {
  const queryClient = useQueryClient();
  const stores = useStores();
  return useMemo(
    () => ({
      searchResult: findSearchResult(queryClient, placeId),
      summary: findSummary(stores, placeId),
    }),
    [queryClient, stores, placeId],
  );
}

import type { Place } from '@hereabouts/shared/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlaceSearchQuery } from '../../../queries/usePlaceSearchQuery';
import { refreshPlaceSummaries } from '../../../stores/refreshPlaceSummaries';
import { useStores } from '../../../stores/StoresContext';
import { type Trip, updateTrip } from '../../../stores/tripsStore';
import { applySuggestions, SUGGESTION_RADIUS_M } from '../model/suggestions';

/** Loads the places around the destination, and refreshes what the trip stores from them. */
export function useSuggestionsQuery({ id, lat, lng }: Trip): UseQueryResult<Place[]> {
  const stores = useStores();
  const query = usePlaceSearchQuery({
    lat,
    lng,
    radiusM: SUGGESTION_RADIUS_M,
    rankBy: 'popularity',
  });
  const places = query.data;

  useEffect(() => {
    if (places) {
      updateTrip(stores.trips, id, (trip) => applySuggestions(trip, places));
      places.forEach((place) => refreshPlaceSummaries(stores, place));
    }
  }, [stores, id, places]);

  return query;
}

import type { Place } from '@hereabouts/shared/contract';
import { getDefaultRankBy } from '@hereabouts/shared/ranking';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useNow } from '../../../hooks/useNow';
import { usePlaceSearchQuery } from '../../../queries/usePlaceSearchQuery';
import { type ActiveLocation, useActiveLocation } from '../../location/hooks/useActiveLocation';
import { type SearchRadius, useSearchRadius } from '../../location/hooks/useSearchRadius';
import { applyFilters, type FilteredPlaces, type NearbyFilters } from '../model/applyFilters';

const NO_PLACES: FilteredPlaces = { places: [], hiddenUnknownCount: 0 };

export interface NearbySearch extends FilteredPlaces {
  location: ActiveLocation;
  radius: SearchRadius;
  query: UseQueryResult<Place[]>;
  isRefreshing: boolean;
  refreshResults: () => Promise<void>;
  /** Uses the tier's maximum until the location or the radius setting changes. */
  widenRadius: () => void;
}

export function useNearbySearch(filters: NearbyFilters): NearbySearch {
  const now = useNow();
  const location = useActiveLocation();
  const { origin, searchCenter } = location;
  const configuredRadius = useSearchRadius();
  const [widenedSearchKey, setWidenedSearchKey] = useState<string>();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const searchKey = JSON.stringify([searchCenter, configuredRadius]);
  const radius =
    widenedSearchKey === searchKey
      ? { ...configuredRadius, radiusM: configuredRadius.maxRadiusM, isDefault: false }
      : configuredRadius;
  const rankBy = getDefaultRankBy(radius.radiusM);
  const query = usePlaceSearchQuery(
    searchCenter && { ...searchCenter, radiusM: radius.radiusM, rankBy },
  );
  const filteredPlaces = useMemo(
    () => (query.data && origin ? applyFilters(query.data, filters, origin, now) : NO_PLACES),
    [query.data, filters, origin, now],
  );

  async function refreshResults(): Promise<void> {
    setIsRefreshing(true);
    const newCenter = origin?.isSimulated ? searchCenter : await location.refreshDeviceLocation();
    // A new centre starts its own search.
    if (newCenter && newCenter.lat === searchCenter?.lat && newCenter.lng === searchCenter.lng) {
      await query.refetch();
    }
    setIsRefreshing(false);
  }

  return {
    ...filteredPlaces,
    location,
    radius,
    query,
    isRefreshing,
    refreshResults,
    widenRadius: () => setWidenedSearchKey(searchKey),
  };
}

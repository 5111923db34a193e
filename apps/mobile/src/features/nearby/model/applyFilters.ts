import type { Category } from '@hereabouts/shared/constants';
import type { Place } from '@hereabouts/shared/contract';
import type { Coordinates } from '@hereabouts/shared/geo';
import { getOpenStatus } from '@hereabouts/shared/opening-hours';
import { filterByCategory, sortByDistance } from '../../../utils/placeLists';

export interface NearbyFilters {
  category: Category | null;
  isOpenNowOnly: boolean;
  sortOrder: 'distance' | 'rating';
}

export const DEFAULT_FILTERS: NearbyFilters = {
  category: null,
  isOpenNowOnly: false,
  sortOrder: 'distance',
};

export interface FilteredPlaces {
  places: Place[];
  /** The places that "Open now" hides because their hours are unknown. */
  hiddenUnknownCount: number;
}

function compareByRating(first: Place, second: Place): number {
  return (second.rating ?? 0) - (first.rating ?? 0) || second.ratingCount - first.ratingCount;
}

export function applyFilters(
  allPlaces: Place[],
  filters: NearbyFilters,
  origin: Coordinates,
  now: Date,
): FilteredPlaces {
  const places = sortByDistance(filterByCategory(allPlaces, filters.category), origin);
  if (filters.sortOrder === 'rating') {
    places.sort(compareByRating);
  }
  if (!filters.isOpenNowOnly) {
    return { places, hiddenUnknownCount: 0 };
  }
  const states = places.map((place) => getOpenStatus(place, now).state);
  return {
    places: places.filter((_place, index) => states[index] === 'open'),
    hiddenUnknownCount: states.filter((state) => state === 'unknown').length,
  };
}

import type { Category } from '@hereabouts/shared/constants';
import type { Place } from '@hereabouts/shared/contract';
import { calculateDistanceM, type Coordinates } from '@hereabouts/shared/geo';

/** A null `category` keeps every place. */
export function filterByCategory(places: Place[], category: Category | null): Place[] {
  return category ? places.filter(({ categories }) => categories.includes(category)) : places;
}

export function sortByDistance<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
): Item[] {
  return items
    .map((item) => ({ item, distanceM: calculateDistanceM(origin, item) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ item }) => item);
}

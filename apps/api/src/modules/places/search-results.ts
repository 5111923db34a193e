import type { Category } from '@hereabouts/shared/constants';
import type { Place, SearchRequest } from '@hereabouts/shared/contract';
import { calculateDistanceM } from '@hereabouts/shared/geo';

/** Keeps the first occurrence of each ID, with the categories of every occurrence. */
function mergeDuplicates(places: Place[]): Place[] {
  const placesById = new Map<string, Place>();
  for (const place of places) {
    const firstPlace = placesById.get(place.id) ?? place;
    const categories = [...new Set([...firstPlace.categories, ...place.categories])];
    placesById.set(place.id, { ...firstPlace, categories });
  }
  return [...placesById.values()];
}

function matchesCategory(place: Place, category: Category | undefined): boolean {
  return category ? place.categories.includes(category) : place.categories.length > 0;
}

/** Photo references are most of a place's size, and they do not compress. */
function keepFirstPhoto(place: Place): Place {
  return {
    ...place,
    photoRefs: place.photoRefs.slice(0, 1),
    photoAttributions: place.photoAttributions.slice(0, 1),
  };
}

export function selectSearchResults(places: Place[], request: SearchRequest): Place[] {
  return mergeDuplicates(places)
    .filter((place) => calculateDistanceM(request, place) <= request.radiusM)
    .filter((place) => matchesCategory(place, request.category))
    .map(keepFirstPhoto);
}

import { CATEGORIES, type Category } from '@hereabouts/shared/constants';
import type { SearchRequest } from '@hereabouts/shared/contract';
import { calculateDistanceM } from '@hereabouts/shared/geo';
import { SAMPLE_PLACES, type SamplePlace } from './sample-data';
import { matchesQuery } from './text-matching';

// Google returns at most 20 places per request.
const PAGE_SIZE = 20;

function rankPlacesInRadius(request: SearchRequest): SamplePlace[] {
  const getDistanceM = (place: SamplePlace): number => calculateDistanceM(request, place.location);
  const getRatingCount = (place: SamplePlace): number => place.rating?.count ?? 0;

  const places = SAMPLE_PLACES.filter((place) => getDistanceM(place) <= request.radiusM);
  return request.rankBy === 'distance'
    ? places.toSorted((first, second) => getDistanceM(first) - getDistanceM(second))
    : places.toSorted((first, second) => getRatingCount(second) - getRatingCount(first));
}

function filterByCategory(places: SamplePlace[], category: Category): SamplePlace[] {
  return places.filter(({ kind }) => kind.categories.includes(category));
}

/** Returns one page for a text search, otherwise one page per category, in ranking order. */
export function searchSamplePlaces(request: SearchRequest): SamplePlace[] {
  const { category, query } = request;
  const rankedPlaces = rankPlacesInRadius(request);
  const places = category ? filterByCategory(rankedPlaces, category) : rankedPlaces;

  if (query) {
    return places
      .filter(({ name, typeLabel, kind }) =>
        matchesQuery([name, typeLabel ?? kind.typeLabel], query),
      )
      .slice(0, PAGE_SIZE);
  }
  if (category) {
    return places.slice(0, PAGE_SIZE);
  }
  const pages = CATEGORIES.map((name) => filterByCategory(places, name).slice(0, PAGE_SIZE));
  return places.filter((place) => pages.some((page) => page.includes(place)));
}

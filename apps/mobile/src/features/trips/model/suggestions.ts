import type { Category } from '@hereabouts/shared/constants';
import type { Place } from '@hereabouts/shared/contract';
import type { PlaceSummary } from '../../../stores/placeSummary';
import type { Trip } from '../../../stores/tripsStore';
import { filterByCategory, sortByDistance } from '../../../utils/placeLists';

export const SUGGESTION_RADIUS_M = 5000;

const PRIOR_RATING = 4;
const PRIOR_WEIGHT = 50;
const MAX_RECOMMENDATION_COUNT = 10;

interface Recommendation {
  place: Place;
  /** The reason: the user has `savedCount` saved places in `category`. */
  category: Category;
  savedCount: number;
}

/** Pulls a rating with few reviews toward the prior, so that 4.6 from 2,400 beats 5.0 from 3. */
function calculateBayesianRating({ rating, ratingCount }: Place): number {
  return (
    ((rating ?? PRIOR_RATING) * ratingCount + PRIOR_RATING * PRIOR_WEIGHT) /
    (ratingCount + PRIOR_WEIGHT)
  );
}

export function rankSuggestions(places: Place[], category: Category | null): Place[] {
  return filterByCategory(places, category)
    .filter(({ businessStatus }) => businessStatus === 'operational')
    .sort((first, second) => calculateBayesianRating(second) - calculateBayesianRating(first));
}

/** A category's share of the saved places, from 0 to 1, is added to the place's Bayesian rating. */
export function recommendPlaces(
  places: Place[],
  savedPlaces: PlaceSummary[],
  trip: Trip,
): Recommendation[] {
  const savedCounts: Record<Category, number> = { restaurant: 0, hotel: 0, bar: 0, cafe: 0 };
  for (const category of savedPlaces.flatMap(({ categories }) => categories.slice(0, 1))) {
    savedCounts[category] += 1;
  }
  const calculateScore = ({ place, savedCount }: Recommendation): number =>
    calculateBayesianRating(place) + savedCount / savedPlaces.length;

  return rankSuggestions(places, null)
    .filter(({ id }) => !trip.savedPlaceIds.includes(id))
    .flatMap((place) => {
      const category = place.categories.find((candidate) => savedCounts[candidate] > 0);
      return category ? [{ place, category, savedCount: savedCounts[category] }] : [];
    })
    .sort((first, second) => calculateScore(second) - calculateScore(first))
    .slice(0, MAX_RECOMMENDATION_COUNT);
}

/** Refreshes the cover, whose reference expires, and the zone, which a pinned point starts without. */
export function applySuggestions(trip: Trip, places: Place[]): Trip {
  const [coverPhotoRef = null] = rankSuggestions(places, null).flatMap(
    ({ photoRefs }) => photoRefs,
  );
  const [nearestPlace] = sortByDistance(places, trip);
  return { ...trip, coverPhotoRef, timezone: nearestPlace?.timezone ?? trip.timezone };
}

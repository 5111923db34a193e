import type { Place } from '@hereabouts/shared/contract';

/** The part of a place that user data embeds, so that it works without the network or a cache. */
export type PlaceSummary = Pick<
  Place,
  'id' | 'name' | 'categories' | 'lat' | 'lng' | 'timezone' | 'regularPeriods' | 'businessStatus'
>;

export function summarizePlace(place: PlaceSummary): PlaceSummary {
  const { id, name, categories, lat, lng, timezone, regularPeriods, businessStatus } = place;
  return { id, name, categories, lat, lng, timezone, regularPeriods, businessStatus };
}

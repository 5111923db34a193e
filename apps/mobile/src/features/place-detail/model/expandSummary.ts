import type { Place } from '@hereabouts/shared/contract';
import type { PlaceSummary } from '../../../stores/placeSummary';

/** Marks every field that a summary lacks as absent, so that the screen leaves its section out. */
export function expandSummary(summary: PlaceSummary): Place {
  return {
    ...summary,
    primaryTypeLabel: null,
    address: '',
    phone: null,
    website: null,
    mapsUrl: null,
    reviewsUrl: null,
    rating: null,
    ratingCount: 0,
    priceLevel: null,
    openNow: null,
    weeklyHours: [],
    currentPeriods: null,
    kitchenPeriods: null,
    photoRefs: [],
    photoAttributions: [],
    attributions: [],
    fetchedAt: new Date(0).toISOString(),
  };
}

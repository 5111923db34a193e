import type { Place } from '@hereabouts/shared/contract';
import type { AppStores } from './createStores';
import { type PlaceSummary, summarizePlace } from './placeSummary';
import { findActiveSavedPlace, updateSavedPlace } from './savedPlacesStore';
import { updateTrip } from './tripsStore';

/** Copies a place's current name and hours into the saves and trips that embed older ones. */
export function refreshPlaceSummaries(stores: AppStores, place: Place): void {
  const summary = summarizePlace(place);
  const isOutdated = (storedSummary: PlaceSummary | undefined): boolean =>
    storedSummary !== undefined && JSON.stringify(storedSummary) !== JSON.stringify(summary);

  if (isOutdated(findActiveSavedPlace(stores.savedPlaces.getState(), place.id)?.place)) {
    updateSavedPlace(stores.savedPlaces, place.id, { place: summary });
  }
  for (const { id, placesById } of stores.trips.getState().trips) {
    if (isOutdated(placesById[place.id])) {
      updateTrip(stores.trips, id, (trip) => ({
        ...trip,
        placesById: { ...placesById, [place.id]: summary },
      }));
    }
  }
}

import type { AppStores } from '../../../stores/createStores';
import { type SavedPlace, updateSavedPlace } from '../../../stores/savedPlacesStore';

export const UNDO_TIMEOUT_MS = 5000;

export function removeSavedPlace(stores: AppStores, placeId: string): void {
  updateSavedPlace(stores.savedPlaces, placeId, { deletedAt: new Date().toISOString() });
}

/** Needs no limit check, because a new save purges every pending removal first. */
export function undoRemoval(stores: AppStores, placeId: string): void {
  updateSavedPlace(stores.savedPlaces, placeId, { deletedAt: null });
}

export function listPendingRemovals(savedPlaces: SavedPlace[]): SavedPlace[] {
  return savedPlaces.filter(({ deletedAt }) => deletedAt !== null);
}

/** Makes the removals final, and takes the places out of their collections. */
export function purgeRemovals(stores: AppStores, removals: SavedPlace[]): void {
  if (removals.length === 0) {
    return;
  }
  const purgedPlaceIds = new Set(removals.map(({ placeId }) => placeId));
  stores.savedPlaces.setState(({ savedPlaces }) => ({
    savedPlaces: savedPlaces.filter(({ placeId }) => !purgedPlaceIds.has(placeId)),
  }));
  stores.collections.setState(({ collections }) => ({
    collections: collections.map((collection) => ({
      ...collection,
      placeIds: collection.placeIds.filter((placeId) => !purgedPlaceIds.has(placeId)),
    })),
  }));
}

export function purgeExpiredRemovals(stores: AppStores, now: Date): void {
  const { savedPlaces } = stores.savedPlaces.getState();
  const expiredRemovals = savedPlaces.filter(
    ({ deletedAt }) => deletedAt && now.getTime() - Date.parse(deletedAt) >= UNDO_TIMEOUT_MS,
  );
  purgeRemovals(stores, expiredRemovals);
}

import type { StoreApi } from 'zustand';
import type { StoreDefinition } from './persistence/createPersistedStore';
import type { PlaceSummary } from './placeSummary';

export interface SavedPlace {
  id: string;
  placeId: string;
  place: PlaceSummary;
  savedAt: string;
  alertEnabled: boolean;
  /** Set while a removal can still be undone. */
  deletedAt: string | null;
}

export interface SavedPlacesState {
  /** Newest first, pending removals included. */
  savedPlaces: SavedPlace[];
}

export const SAVED_PLACES_STORE: StoreDefinition<SavedPlacesState> = {
  key: 'hereabouts.savedPlaces',
  version: 1,
  initialState: { savedPlaces: [] },
};

export function selectActiveSavedPlaces({ savedPlaces }: SavedPlacesState): SavedPlace[] {
  return savedPlaces.filter(({ deletedAt }) => deletedAt === null);
}

export function findActiveSavedPlace(
  { savedPlaces }: SavedPlacesState,
  placeId: string,
): SavedPlace | undefined {
  return savedPlaces.find(
    (savedPlace) => savedPlace.placeId === placeId && savedPlace.deletedAt === null,
  );
}

export function updateSavedPlace(
  store: StoreApi<SavedPlacesState>,
  placeId: string,
  changes: Partial<SavedPlace>,
): void {
  store.setState(({ savedPlaces }) => ({
    savedPlaces: savedPlaces.map((savedPlace) =>
      savedPlace.placeId === placeId ? { ...savedPlace, ...changes } : savedPlace,
    ),
  }));
}

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  findActiveSavedPlace,
  type SavedPlace,
  selectActiveSavedPlaces,
} from '../stores/savedPlacesStore';
import { useStores } from '../stores/StoresContext';

export function useSavedPlaces(): SavedPlace[] {
  return useStore(useStores().savedPlaces, useShallow(selectActiveSavedPlaces));
}

/** Re-renders only when this one place changes. */
export function useSavedPlace(placeId: string): SavedPlace | undefined {
  return useStore(useStores().savedPlaces, (state) => findActiveSavedPlace(state, placeId));
}

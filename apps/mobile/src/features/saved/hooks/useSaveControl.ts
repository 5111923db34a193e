import { randomUUID } from 'expo-crypto';
import { selectionAsync as playSelectionHaptic } from 'expo-haptics';
import { useSavedPlace } from '../../../hooks/useSavedPlaces';
import { useServices } from '../../../services/ServicesContext';
import { type PlaceSummary, summarizePlace } from '../../../stores/placeSummary';
import { type SavedPlace, selectActiveSavedPlaces } from '../../../stores/savedPlacesStore';
import { useStores } from '../../../stores/StoresContext';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';
import { useTierLimits } from '../../subscription/hooks/useTier';
import {
  listPendingRemovals,
  purgeRemovals,
  removeSavedPlace,
  undoRemoval,
} from '../model/removals';

interface SaveControl {
  isSaved: boolean;
  /** Returns whether the tier allows the save, and opens the Paywall when it does not. */
  checkSaveLimit: () => boolean;
  /** Saves the place if `checkSaveLimit` passes. */
  ensureSaved: () => void;
  toggleSaved: () => void;
}

function createSavedPlace(place: PlaceSummary): SavedPlace {
  return {
    id: randomUUID(),
    placeId: place.id,
    place: summarizePlace(place),
    savedAt: new Date().toISOString(),
    alertEnabled: false,
    deletedAt: null,
  };
}

export function useSaveControl(place: PlaceSummary): SaveControl {
  const { analytics } = useServices();
  const stores = useStores();
  const { maxSavedPlaceCount } = useTierLimits();
  const { openPaywall } = useFeatureGate('unlimitedSaves');
  const isSaved = useSavedPlace(place.id) !== undefined;

  function hasSavedRecord(): boolean {
    return stores.savedPlaces.getState().savedPlaces.some(({ placeId }) => placeId === place.id);
  }

  function checkSaveLimit(): boolean {
    const savedCount = selectActiveSavedPlaces(stores.savedPlaces.getState()).length;
    const canSave = hasSavedRecord() || savedCount < maxSavedPlaceCount;
    if (!canSave) {
      openPaywall();
    }
    return canSave;
  }

  function ensureSaved(): void {
    // Saving again during a pending removal keeps the place's alert and collections.
    if (hasSavedRecord()) {
      undoRemoval(stores, place.id);
    } else if (checkSaveLimit()) {
      purgeRemovals(stores, listPendingRemovals(stores.savedPlaces.getState().savedPlaces));
      stores.savedPlaces.setState(({ savedPlaces }) => ({
        savedPlaces: [createSavedPlace(place), ...savedPlaces],
      }));
      analytics.trackEvent('place_saved');
    }
  }

  function toggleSaved(): void {
    void playSelectionHaptic();
    if (isSaved) {
      removeSavedPlace(stores, place.id);
    } else {
      ensureSaved();
    }
  }

  return { isSaved, checkSaveLimit, ensureSaved, toggleSaved };
}

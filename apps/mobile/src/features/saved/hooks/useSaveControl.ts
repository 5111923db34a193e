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
  /** Returns whether the place is now saved. At the tier's limit it opens the Paywall instead. */
  ensureSaved: () => boolean;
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

  function ensureSaved(): boolean {
    const state = stores.savedPlaces.getState();
    // Saving again during a pending removal keeps the place's alert and collections.
    if (state.savedPlaces.some(({ placeId }) => placeId === place.id)) {
      undoRemoval(stores, place.id);
      return true;
    }
    const activeSavedPlaces = selectActiveSavedPlaces(state);
    if (activeSavedPlaces.length >= maxSavedPlaceCount) {
      openPaywall();
      return false;
    }
    purgeRemovals(stores, listPendingRemovals(state.savedPlaces));
    stores.savedPlaces.setState({ savedPlaces: [createSavedPlace(place), ...activeSavedPlaces] });
    analytics.trackEvent('place_saved');
    return true;
  }

  function toggleSaved(): void {
    void playSelectionHaptic();
    if (isSaved) {
      removeSavedPlace(stores, place.id);
    } else {
      ensureSaved();
    }
  }

  return { isSaved, ensureSaved, toggleSaved };
}

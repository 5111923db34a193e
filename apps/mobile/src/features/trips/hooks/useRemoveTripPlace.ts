import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../hooks/useShowToast';
import type { PlaceSummary } from '../../../stores/placeSummary';
import { useStores } from '../../../stores/StoresContext';
import { findTrip } from '../../../stores/tripsStore';
import { removeTripPlace, restoreTripPlace } from '../model/tripPlaces';
import { useUpdateTrip } from './useTrip';

/** Removing a place also removes its visits, so the removal can be undone. */
export function useRemoveTripPlace(tripId: string): (place: PlaceSummary) => void {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useShowToast();
  const updateTrip = useUpdateTrip(tripId);
  return (place) => {
    const previousTrip = findTrip(stores.trips.getState(), tripId);
    if (!previousTrip) {
      return;
    }
    updateTrip((trip) => removeTripPlace(trip, place.id));
    showToast(t('common.removed', { name: place.name }), {
      label: t('common.undo'),
      onPress: () => updateTrip((trip) => restoreTripPlace(trip, place, previousTrip)),
    });
  };
}

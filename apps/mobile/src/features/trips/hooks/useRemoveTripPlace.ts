import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../hooks/useShowToast';
import type { PlaceSummary } from '../../../stores/placeSummary';
import type { Trip } from '../../../stores/tripsStore';
import { addTripPlace, removeTripPlace } from '../model/tripPlaces';
import { useUpdateTrip } from './useTrip';

/** Removing a place also removes its visits, so the removal can be undone. */
export function useRemoveTripPlace({ id, visits }: Trip): (place: PlaceSummary) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const updateTrip = useUpdateTrip(id);
  return (place) => {
    const removedVisits = visits.filter(({ placeId }) => placeId === place.id);
    updateTrip((trip) => removeTripPlace(trip, place.id));
    showToast(t('common.removed', { name: place.name }), {
      label: t('common.undo'),
      onPress: () => updateTrip((trip) => addTripPlace(trip, place, removedVisits)),
    });
  };
}

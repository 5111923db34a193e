import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../../components/ui/Button';
import type { PlaceSummary } from '../../../stores/placeSummary';
import { useStores } from '../../../stores/StoresContext';
import { findTrip } from '../../../stores/tripsStore';
import { joinWithCommas } from '../../../utils/text';
import { useRemoveTripPlace } from '../hooks/useRemoveTripPlace';
import { useUpdateTrip } from '../hooks/useTrip';
import { addTripPlace } from '../model/tripPlaces';

export function SaveToTripButton({
  tripId,
  place,
}: {
  tripId: string;
  place: PlaceSummary;
}): ReactNode {
  const { t } = useTranslation();
  const updateTrip = useUpdateTrip(tripId);
  const removePlace = useRemoveTripPlace(tripId);
  const isSaved = useStore(useStores().trips, (state) =>
    findTrip(state, tripId)?.savedPlaceIds.includes(place.id),
  );
  const label = t(isSaved ? 'trips.placeSaved' : 'trips.savePlace');

  function toggleSaved(): void {
    if (isSaved) {
      removePlace(place);
    } else {
      updateTrip((trip) => addTripPlace(trip, place));
    }
  }

  return (
    <Button
      isCompact
      tone={isSaved ? 'primary' : 'accent'}
      icon={isSaved ? 'checkmark' : 'add'}
      label={label}
      aria-label={joinWithCommas(label, place.name)}
      onPress={toggleSaved}
      className="grow"
    />
  );
}

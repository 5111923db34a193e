import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import type { PlaceSummary } from '../../../stores/placeSummary';
import type { Trip } from '../../../stores/tripsStore';
import { joinWithCommas } from '../../../utils/text';
import { useRemoveTripPlace } from '../hooks/useRemoveTripPlace';
import { useUpdateTrip } from '../hooks/useTrip';
import { addTripPlace } from '../model/tripPlaces';

export function SaveToTripButton({ trip, place }: { trip: Trip; place: PlaceSummary }): ReactNode {
  const { t } = useTranslation();
  const updateTrip = useUpdateTrip(trip.id);
  const removePlace = useRemoveTripPlace(trip);
  const isSaved = trip.savedPlaceIds.includes(place.id);
  const label = t(isSaved ? 'trips.placeSaved' : 'trips.savePlace');

  function toggleSaved(): void {
    if (isSaved) {
      removePlace(place);
    } else {
      updateTrip((current) => addTripPlace(current, place));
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

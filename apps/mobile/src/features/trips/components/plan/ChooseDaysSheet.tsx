import { listDates } from '@hereabouts/shared/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../../components/overlay/Sheet';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { Button } from '../../../../components/ui/Button';
import { TextButton } from '../../../../components/ui/TextButton';
import type { PlaceSummary } from '../../../../stores/placeSummary';
import type { Trip } from '../../../../stores/tripsStore';
import { useRemoveTripPlace } from '../../hooks/useRemoveTripPlace';
import { hasVisit } from '../../model/visits';
import { DayOption } from './DayOption';

interface ChooseDaysSheetProps {
  trip: Trip;
  place: PlaceSummary;
  onClose: () => void;
}

export function ChooseDaysSheet({ trip, place, onClose }: ChooseDaysSheetProps): ReactNode {
  const { t } = useTranslation();
  const removePlace = useRemoveTripPlace(trip.id);

  function removeFromTrip(): void {
    onClose();
    removePlace(place);
  }

  return (
    <Sheet title={place.name} onClose={onClose}>
      <RowGroup>
        {listDates(trip.startDate, trip.endDate).map((date) => (
          <DayOption
            key={date}
            tripId={trip.id}
            place={place}
            date={date}
            isSelected={hasVisit(trip, { placeId: place.id, date })}
          />
        ))}
      </RowGroup>
      <Button label={t('common.done')} onPress={onClose} />
      <TextButton
        label={t('plan.removePlace')}
        color="danger"
        onPress={removeFromTrip}
        className="self-center"
      />
    </Sheet>
  );
}

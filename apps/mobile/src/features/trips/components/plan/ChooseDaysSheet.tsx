import { listDates } from '@hereabouts/shared/calendar';
import { getDayHours } from '@hereabouts/shared/opening-hours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../../components/overlay/Sheet';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { SelectableRow } from '../../../../components/rows/SelectableRow';
import { Button } from '../../../../components/ui/Button';
import { TextButton } from '../../../../components/ui/TextButton';
import { useLocale } from '../../../../i18n/LocaleProvider';
import type { PlaceSummary } from '../../../../stores/placeSummary';
import type { Trip, Visit } from '../../../../stores/tripsStore';
import { useRemoveTripPlace } from '../../hooks/useRemoveTripPlace';
import { useUpdateTrip } from '../../hooks/useTrip';
import { addVisit, hasVisit, removeVisit } from '../../model/visits';

interface ChooseDaysSheetProps {
  trip: Trip;
  place: PlaceSummary;
  onClose: () => void;
}

export function ChooseDaysSheet({ trip, place, onClose }: ChooseDaysSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDayHours } = useLocale();
  const updateTrip = useUpdateTrip(trip.id);
  const removePlace = useRemoveTripPlace(trip);

  function toggleVisit(visit: Visit): void {
    updateTrip((current) =>
      hasVisit(current, visit) ? removeVisit(current, visit) : addVisit(current, visit),
    );
  }

  function removeFromTrip(): void {
    onClose();
    removePlace(place);
  }

  return (
    <Sheet title={place.name} onClose={onClose}>
      <RowGroup>
        {listDates(trip.startDate, trip.endDate).map((date) => {
          const visit = { placeId: place.id, date };
          const hours = getDayHours(place, date);
          const isClosed = hours.state === 'closed';
          return (
            <SelectableRow
              key={date}
              role="checkbox"
              title={formatDate(date, 'weekdayDayMonth')}
              subtitle={isClosed ? t('hours.dayState.closed') : formatDayHours(hours)}
              tone={isClosed ? 'danger' : undefined}
              isSelected={hasVisit(trip, visit)}
              onPress={() => toggleVisit(visit)}
            />
          );
        })}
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

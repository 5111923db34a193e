import type { CalendarDate } from '@hereabouts/shared/calendar';
import { getDayHours } from '@hereabouts/shared/opening-hours';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectableRow } from '../../../../components/rows/SelectableRow';
import { useLocale } from '../../../../i18n/LocaleProvider';
import type { PlaceSummary } from '../../../../stores/placeSummary';
import { useUpdateTrip } from '../../hooks/useTrip';
import { addVisit, removeVisit } from '../../model/visits';

interface DayOptionProps {
  tripId: string;
  place: PlaceSummary;
  date: CalendarDate;
  isSelected: boolean;
}

export const DayOption = memo(function DayOption({
  tripId,
  place,
  date,
  isSelected,
}: DayOptionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDayHours } = useLocale();
  const updateTrip = useUpdateTrip(tripId);
  const visit = { placeId: place.id, date };
  const hours = getDayHours(place, date);
  const isClosed = hours.state === 'closed';
  return (
    <SelectableRow
      role="checkbox"
      title={formatDate(date, 'weekdayDayMonth')}
      subtitle={isClosed ? t('hours.dayState.closed') : formatDayHours(hours)}
      tone={isClosed ? 'danger' : undefined}
      isSelected={isSelected}
      onPress={() =>
        updateTrip((trip) => (isSelected ? removeVisit(trip, visit) : addVisit(trip, visit)))
      }
    />
  );
});

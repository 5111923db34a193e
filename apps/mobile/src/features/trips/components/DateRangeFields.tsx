import { addDays, type CalendarDate, countDaysBetween } from '@hereabouts/shared/calendar';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/form/DateTimeField';
import {
  countTripDays,
  type DateRange,
  findDateRangeError,
  MAX_TRIP_DAY_COUNT,
} from '../model/tripDates';

/** Edits the `dates` value of the enclosing form. */
export function DateRangeFields(): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<{ dates: DateRange }, 'dates'>({
    name: 'dates',
    rules: {
      validate: (range) => {
        const error = findDateRangeError(range);
        return error === null || t(`trips.errors.${error}`, { limit: MAX_TRIP_DAY_COUNT });
      },
    },
  });
  const { startDate, endDate } = field.value;

  function changeStartDate(newStartDate: CalendarDate): void {
    // A start after the end moves the whole trip instead of making the range invalid.
    const newEndDate =
      newStartDate > endDate
        ? addDays(newStartDate, Math.max(0, countDaysBetween(startDate, endDate)))
        : endDate;
    field.onChange({ startDate: newStartDate, endDate: newEndDate });
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('trips.startDate')}
        value={startDate}
        onChange={changeStartDate}
      />
      <DateTimeField
        mode="date"
        label={t('trips.endDate')}
        hint={
          endDate < startDate
            ? undefined
            : t('trips.dayCount', { count: countTripDays(field.value) })
        }
        value={endDate}
        minimumDate={startDate}
        error={fieldState.error?.message}
        onChange={(newEndDate) => field.onChange({ startDate, endDate: newEndDate })}
      />
    </>
  );
}

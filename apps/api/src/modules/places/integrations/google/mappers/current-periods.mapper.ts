import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  MS_PER_DAY,
} from '@hereabouts/shared/calendar';
import type { CurrentPeriods, Period } from '@hereabouts/shared/contract';
import type { GoogleDate, GoogleHours, GooglePeriod } from '../google-schemas';
import { getMinuteOfDay } from './weekly-periods.mapper';

// Epoch days and epoch minutes count wall-clock time from this date. Every day has 1,440 minutes,
// whatever the daylight-saving rules of the place.
const EPOCH_DATE = '1970-01-01';

function getEpochDay({ year, month, day }: GoogleDate): number {
  return Date.UTC(year, month - 1, day) / MS_PER_DAY;
}

function mapEpochPeriod({ open, close }: GooglePeriod): Period | null {
  if (!open.date || !close?.date) {
    return null;
  }
  // A truncated 23:59 is the end of the window, and the place stays open past it.
  const closeMinuteOfDay = close.truncated ? MINUTES_PER_DAY : getMinuteOfDay(close);
  return {
    openMinute: getEpochDay(open.date) * MINUTES_PER_DAY + getMinuteOfDay(open),
    closeMinute: getEpochDay(close.date) * MINUTES_PER_DAY + closeMinuteOfDay,
  };
}

/** Google does not state the first day of its window, and its date can differ from ours. */
function findStartDay(hours: GoogleHours, coveredDays: number[], requestDay: number): number {
  const latestStartDay = Math.min(...coveredDays);
  const isOpenOnStartDay = hours.openNow || hours.periods.some(({ open }) => open.truncated);
  if (isOpenOnStartDay) {
    return latestStartDay;
  }
  const earliestStartDay = Math.min(latestStartDay, Math.max(...coveredDays) - DAYS_PER_WEEK + 1);
  const isRequestDayPossible = requestDay >= earliestStartDay && requestDay <= latestStartDay;
  // The earliest window ends on a covered day, so it reports no day beyond Google's as closed.
  return isRequestDayPossible ? requestDay : earliestStartDay;
}

/** Returns null when `hours` cannot be placed on dates; regular hours then apply. */
export function mapCurrentPeriods(
  hours: GoogleHours,
  localRequestDate: CalendarDate,
): CurrentPeriods | null {
  const epochPeriods = hours.periods.map(mapEpochPeriod);
  if (!epochPeriods.every((period) => period !== null)) {
    return null;
  }
  const specialDays = hours.specialDays.map(({ date }) => getEpochDay(date));
  const hasClosureEvidence = hours.openNow === false && specialDays.length > 0;
  if (epochPeriods.length === 0 && !hasClosureEvidence) {
    return null;
  }

  const openDays = epochPeriods
    .flatMap(({ openMinute, closeMinute }) => [openMinute, closeMinute - 1])
    .map((epochMinute) => Math.floor(epochMinute / MINUTES_PER_DAY));
  const requestDay = countDaysBetween(EPOCH_DATE, localRequestDate);
  const startDay = findStartDay(hours, [...openDays, ...specialDays], requestDay);
  const startMinute = startDay * MINUTES_PER_DAY;

  return {
    startDate: addDays(EPOCH_DATE, startDay),
    periods: epochPeriods
      .map(({ openMinute, closeMinute }) => ({
        openMinute: openMinute - startMinute,
        closeMinute: Math.min(closeMinute - startMinute, MINUTES_PER_WEEK),
      }))
      .filter(({ openMinute, closeMinute }) => openMinute < closeMinute)
      .sort((left, right) => left.openMinute - right.openMinute),
    specialDates: specialDays.map((specialDay) => addDays(EPOCH_DATE, specialDay)),
  };
}

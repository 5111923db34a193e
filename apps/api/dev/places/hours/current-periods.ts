import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
} from '@hereabouts/shared/calendar';
import type { CurrentPeriods, Period } from '@hereabouts/shared/contract';
import type { Holiday } from '../sample-schemas';
import { parseHours, parseWeekday } from './parse-hours';
import { getOpeningWeekday, isAlwaysOpen } from './periods';

// The previous week contributes a period that runs past Saturday midnight.
const WEEK_OFFSETS_MINUTES = [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK];

function convertToDatedPeriods(weeklyPeriods: Period[], startDate: CalendarDate): Period[] {
  if (isAlwaysOpen(weeklyPeriods)) {
    return weeklyPeriods;
  }
  const startMinute = getWeekday(startDate) * MINUTES_PER_DAY;
  return WEEK_OFFSETS_MINUTES.flatMap((weekOffset) =>
    weeklyPeriods.map(({ openMinute, closeMinute }) => ({
      openMinute: Math.max(openMinute + weekOffset - startMinute, 0),
      closeMinute: Math.min(closeMinute + weekOffset - startMinute, MINUTES_PER_WEEK),
    })),
  )
    .filter(({ openMinute, closeMinute }) => openMinute < closeMinute)
    .toSorted((first, second) => first.openMinute - second.openMinute);
}

export function buildCurrentPeriods(
  regularPeriods: Period[],
  startDate: CalendarDate,
  holiday?: Holiday,
): CurrentPeriods {
  if (!holiday) {
    return {
      startDate,
      periods: convertToDatedPeriods(regularPeriods, startDate),
      specialDates: [],
    };
  }
  const holidayWeekday = parseWeekday(holiday.weekday);
  const holidayPeriods = holiday.times ? parseHours(`${holiday.weekday} ${holiday.times}`) : [];
  const otherPeriods = regularPeriods.filter(
    (period) => getOpeningWeekday(period) !== holidayWeekday,
  );
  const dates = listDates(startDate, addDays(startDate, DAYS_PER_WEEK - 1));
  return {
    startDate,
    periods: convertToDatedPeriods([...otherPeriods, ...holidayPeriods], startDate),
    specialDates: dates.filter((date) => getWeekday(date) === holidayWeekday),
  };
}

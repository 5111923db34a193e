import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from '@hereabouts/shared/calendar';
import type { Period } from '@hereabouts/shared/contract';
import { rotateItems } from '../cyclic-list';
import { getOpeningWeekday } from './periods';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const MONDAY = 1;

/** Splits at each midnight. An overnight period stays whole, on the day that it opens. */
function splitMultiDayPeriod(period: Period): Period[] {
  if (period.closeMinute - period.openMinute <= MINUTES_PER_DAY) {
    return [period];
  }
  const dayPeriods: Period[] = [];
  let minute = period.openMinute;
  while (minute < period.closeMinute) {
    const minutesUntilMidnight = MINUTES_PER_DAY - (minute % MINUTES_PER_DAY);
    const durationMinutes = Math.min(minutesUntilMidnight, period.closeMinute - minute);
    const openMinute = minute % MINUTES_PER_WEEK;
    dayPeriods.push({ openMinute, closeMinute: openMinute + durationMinutes });
    minute += durationMinutes;
  }
  return dayPeriods;
}

function formatTime(weekMinute: number): string {
  const hour = Math.floor((weekMinute % MINUTES_PER_DAY) / 60);
  return [hour, weekMinute % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

function formatPeriod({ openMinute, closeMinute }: Period): string {
  return closeMinute - openMinute === MINUTES_PER_DAY
    ? 'Open 24 hours'
    : `${formatTime(openMinute)}–${formatTime(closeMinute)}`;
}

/** Returns one English line per weekday, Monday first. */
export function formatWeeklyHours(regularPeriods: Period[]): string[] {
  const dayPeriods = regularPeriods.flatMap(splitMultiDayPeriod);
  const lines = WEEKDAY_NAMES.map((weekdayName, weekday) => {
    const periods = dayPeriods.filter((period) => getOpeningWeekday(period) === weekday);
    const hours = periods.length > 0 ? periods.map(formatPeriod).join(', ') : 'Closed';
    return `${weekdayName}: ${hours}`;
  });
  return rotateItems(lines, MONDAY);
}

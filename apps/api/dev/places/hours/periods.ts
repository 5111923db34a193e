import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from '@hereabouts/shared/calendar';
import type { Period } from '@hereabouts/shared/contract';

export const ALWAYS_OPEN_PERIOD: Period = { openMinute: 0, closeMinute: MINUTES_PER_WEEK };

export function isAlwaysOpen(periods: Period[]): boolean {
  return periods.some(
    ({ openMinute, closeMinute }) => closeMinute - openMinute >= MINUTES_PER_WEEK,
  );
}

/** Sunday is 0. */
export function getOpeningWeekday(weeklyPeriod: Period): number {
  return Math.floor(weeklyPeriod.openMinute / MINUTES_PER_DAY);
}

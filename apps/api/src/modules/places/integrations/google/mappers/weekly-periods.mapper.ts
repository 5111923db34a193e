import { MINUTES_PER_DAY, MINUTES_PER_WEEK } from '@hereabouts/shared/calendar';
import type { Period } from '@hereabouts/shared/contract';
import type { GooglePeriod, GooglePoint } from '../google-schemas';

export function getMinuteOfDay({ hour, minute }: GooglePoint): number {
  return hour * 60 + minute;
}

function getWeekMinute(point: GooglePoint): number {
  return point.day * MINUTES_PER_DAY + getMinuteOfDay(point);
}

function mapPeriod({ open, close }: GooglePeriod): Period {
  // Google omits `close` for a place that never closes.
  if (!close) {
    return { openMinute: 0, closeMinute: MINUTES_PER_WEEK };
  }
  const openMinute = getWeekMinute(open);
  const closeMinute = getWeekMinute(close);
  const closesNextWeek = closeMinute <= openMinute;
  return { openMinute, closeMinute: closesNextWeek ? closeMinute + MINUTES_PER_WEEK : closeMinute };
}

/** Hours without periods are unknown: JSON encodes "never open" and "no data" alike. */
export function mapWeeklyPeriods(periods: GooglePeriod[]): Period[] | null {
  if (periods.length === 0) {
    return null;
  }
  return periods.map(mapPeriod).sort((left, right) => left.openMinute - right.openMinute);
}

import { type CalendarDate, getDayStartMinute, MINUTES_PER_DAY } from '../calendar';
import type { Period } from '../contract';
import {
  clipPeriod,
  hasCurrentHoursAt,
  hasKnownHoursAt,
  listOpenPeriods,
  type PlaceHours,
  shiftPeriod,
} from './schedule';

export interface DayHours {
  /** A period that only runs over from the night before does not make the day open. */
  state: 'open' | 'closed' | 'unknown';
  /** Counted from 00:00 on the date. An overnight range closes above 1,440. */
  ranges: Period[];
  isOpenAllDay: boolean;
  /** The provider reports exceptional hours, as on a holiday. */
  isSpecial: boolean;
  /** The date is outside `currentPeriods`, so the hours are those of a regular week. */
  isRegular: boolean;
}

const NOON_MINUTE = MINUTES_PER_DAY / 2;

function isOvernight({ openMinute, closeMinute }: Period): boolean {
  const nextMidnight = (Math.floor(openMinute / MINUTES_PER_DAY) + 1) * MINUTES_PER_DAY;
  return (
    closeMinute - openMinute < MINUTES_PER_DAY &&
    closeMinute > nextMidnight &&
    closeMinute <= nextMidnight + NOON_MINUTE
  );
}

/** Lists the periods that overlap the day, counted from its 00:00 and not clipped to it. */
function listOverlappingPeriods(place: PlaceHours, dayStart: number): Period[] {
  return listOpenPeriods(place, dayStart - MINUTES_PER_DAY, dayStart + 2 * MINUTES_PER_DAY)
    .map((period) => shiftPeriod(period, -dayStart))
    .filter(({ openMinute, closeMinute }) => closeMinute > 0 && openMinute < MINUTES_PER_DAY);
}

/** An overnight period belongs whole to the day on which it opens; a longer one is cut by day. */
export function getDayHours(place: PlaceHours, date: CalendarDate): DayHours {
  const dayStart = getDayStartMinute(date);
  const isOperational = place.businessStatus === 'operational';
  const periods = isOperational ? listOverlappingPeriods(place, dayStart) : [];
  const ranges = periods
    .map((period) => (isOvernight(period) ? period : clipPeriod(period, 0, MINUTES_PER_DAY)))
    .filter(({ openMinute }) => openMinute >= 0);
  const isOpen = periods.some(
    ({ openMinute, closeMinute }) => openMinute >= 0 || closeMinute > NOON_MINUTE,
  );
  const knownState = isOpen ? 'open' : 'closed';

  return {
    state: isOperational && !hasKnownHoursAt(place, dayStart) ? 'unknown' : knownState,
    ranges,
    isOpenAllDay: ranges.some((range) => range.closeMinute - range.openMinute === MINUTES_PER_DAY),
    isSpecial: place.currentPeriods?.specialDates.includes(date) ?? false,
    isRegular: !hasCurrentHoursAt(place, dayStart),
  };
}

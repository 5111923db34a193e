import { getDayStartMinute, MINUTES_PER_WEEK } from '../calendar';
import type { CurrentPeriods, Period, Place } from '../contract';

/** A full place, or a stored summary that has only the regular week. */
export type PlaceHours = Pick<Place, 'timezone' | 'businessStatus' | 'regularPeriods'> &
  Partial<Pick<Place, 'currentPeriods' | 'kitchenPeriods' | 'openNow' | 'fetchedAt'>>;

const FIRST_SUNDAY_MINUTE = getDayStartMinute('1970-01-04');

export function shiftPeriod(period: Period, minuteCount: number): Period {
  return {
    openMinute: period.openMinute + minuteCount,
    closeMinute: period.closeMinute + minuteCount,
  };
}

/** A period outside the range comes back empty, with `closeMinute` at or before `openMinute`. */
export function clipPeriod(period: Period, fromMinute: number, toMinute: number): Period {
  return {
    openMinute: Math.max(period.openMinute, fromMinute),
    closeMinute: Math.min(period.closeMinute, toMinute),
  };
}

/** Drops empty periods, sorts the rest, and joins those that touch or overlap. */
export function mergePeriods(periods: Period[]): Period[] {
  const sortedPeriods = periods
    .filter((period) => period.openMinute < period.closeMinute)
    .sort((first, second) => first.openMinute - second.openMinute);
  const mergedPeriods: Period[] = [];
  for (const { openMinute, closeMinute } of sortedPeriods) {
    const previous = mergedPeriods.at(-1);
    if (previous && openMinute <= previous.closeMinute) {
      previous.closeMinute = Math.max(previous.closeMinute, closeMinute);
    } else {
      mergedPeriods.push({ openMinute, closeMinute });
    }
  }
  return mergedPeriods;
}

function repeatWeekly(weeklyPeriods: Period[], fromMinute: number, toMinute: number): Period[] {
  const periods: Period[] = [];
  // The previous week's last period can run over into the week that contains `fromMinute`.
  let weekStart =
    fromMinute - ((fromMinute - FIRST_SUNDAY_MINUTE) % MINUTES_PER_WEEK) - MINUTES_PER_WEEK;
  while (weekStart < toMinute) {
    for (const period of weeklyPeriods) {
      if (weekStart + period.closeMinute > fromMinute && weekStart + period.openMinute < toMinute) {
        periods.push(clipPeriod(shiftPeriod(period, weekStart), fromMinute, toMinute));
      }
    }
    weekStart += MINUTES_PER_WEEK;
  }
  return periods;
}

function getWindow({ startDate }: CurrentPeriods): { startMinute: number; endMinute: number } {
  const startMinute = getDayStartMinute(startDate);
  return { startMinute, endMinute: startMinute + MINUTES_PER_WEEK };
}

export function hasCurrentHoursAt({ currentPeriods }: PlaceHours, wallMinute: number): boolean {
  if (!currentPeriods) {
    return false;
  }
  const { startMinute, endMinute } = getWindow(currentPeriods);
  return startMinute <= wallMinute && wallMinute < endMinute;
}

export function hasKnownHoursAt(place: PlaceHours, wallMinute: number): boolean {
  return place.regularPeriods !== null || hasCurrentHoursAt(place, wallMinute);
}

/**
 * Lists when the place is open between two wall minutes: `currentPeriods` on the seven days that
 * they cover, and `regularPeriods` before and after.
 */
export function listOpenPeriods(place: PlaceHours, fromMinute: number, toMinute: number): Period[] {
  const regularPeriods = place.regularPeriods ?? [];
  if (!place.currentPeriods) {
    return mergePeriods(repeatWeekly(regularPeriods, fromMinute, toMinute));
  }
  const { startMinute, endMinute } = getWindow(place.currentPeriods);
  return mergePeriods([
    ...repeatWeekly(regularPeriods, fromMinute, Math.min(startMinute, toMinute)),
    ...place.currentPeriods.periods.map((period) =>
      clipPeriod(shiftPeriod(period, startMinute), fromMinute, toMinute),
    ),
    ...repeatWeekly(regularPeriods, Math.max(endMinute, fromMinute), toMinute),
  ]);
}

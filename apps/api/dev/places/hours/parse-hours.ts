import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '@hereabouts/shared/calendar';
import type { Period } from '@hereabouts/shared/contract';
import { ALWAYS_OPEN_PERIOD } from './periods';

const WEEKDAY_ABBREVIATIONS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const RULE_PATTERN = /^(?<firstDay>\w{3})(?:-(?<lastDay>\w{3}))? (?<timeRanges>.+)$/;
const TIME_RANGE_PATTERN = /^(?<open>\d\d:\d\d)-(?:(?<closeDay>\w{3}) )?(?<close>\d\d:\d\d)$/;

/** Sunday is 0. */
export function parseWeekday(abbreviation: string): number {
  const weekday = WEEKDAY_ABBREVIATIONS.indexOf(abbreviation);
  if (weekday === -1) {
    throw new Error(`weekday must be one of Sun to Sat, received "${abbreviation}"`);
  }
  return weekday;
}

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function countDaysUntil(fromWeekday: number, toWeekday: number): number {
  return (toWeekday - fromWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

function parseTimeRange(timeRange: string, weekday: number): Period {
  const { open, closeDay, close } = TIME_RANGE_PATTERN.exec(timeRange)?.groups ?? {};
  if (!open || !close) {
    throw new Error(`timeRange must have the form "09:00-17:00", received "${timeRange}"`);
  }
  const overnightDayCount = close > open ? 0 : 1;
  const dayCount = closeDay ? countDaysUntil(weekday, parseWeekday(closeDay)) : overnightDayCount;
  return {
    openMinute: weekday * MINUTES_PER_DAY + parseMinuteOfDay(open),
    closeMinute: (weekday + dayCount) * MINUTES_PER_DAY + parseMinuteOfDay(close),
  };
}

function listWeekdays(firstWeekday: number, lastWeekday: number): number[] {
  const length = countDaysUntil(firstWeekday, lastWeekday) + 1;
  return Array.from({ length }, (_, offset) => (firstWeekday + offset) % DAYS_PER_WEEK);
}

function parseRule(rule: string): Period[] {
  const { firstDay, lastDay, timeRanges } = RULE_PATTERN.exec(rule)?.groups ?? {};
  if (!firstDay || !timeRanges) {
    throw new Error(`rule must have the form "Mon-Fri 09:00-17:00", received "${rule}"`);
  }
  const weekdays = listWeekdays(parseWeekday(firstDay), parseWeekday(lastDay ?? firstDay));
  return weekdays.flatMap((weekday) =>
    timeRanges.split(',').map((timeRange) => parseTimeRange(timeRange, weekday)),
  );
}

/** Converts "24/7" or "Tue-Thu 12:00-15:00,19:00-01:00; Fri 22:00-Sun 08:00" to weekly periods. */
export function parseHours(hours: string): Period[] {
  if (hours === '24/7') {
    return [ALWAYS_OPEN_PERIOD];
  }
  return hours
    .split('; ')
    .flatMap(parseRule)
    .toSorted((first, second) => first.openMinute - second.openMinute);
}

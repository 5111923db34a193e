import {
  convertToEpochMinute,
  convertToWallMinute,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
} from './time-zone';

export { MINUTES_PER_DAY, MS_PER_MINUTE };
export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** `YYYY-MM-DD`, without a zone. Calendar dates order correctly as strings. */
export type CalendarDate = string;

export interface LocalTime {
  date: CalendarDate;
  minuteOfDay: number;
}

/** Returns the wall minute of 00:00 on `date`. */
export function getDayStartMinute(date: CalendarDate): number {
  return Date.parse(date) / MS_PER_MINUTE;
}

function getDateOfMinute(wallMinute: number): CalendarDate {
  return new Date(wallMinute * MS_PER_MINUTE).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getDateOfMinute(getDayStartMinute(date) + dayCount * MINUTES_PER_DAY);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (getDayStartMinute(to) - getDayStartMinute(from)) / MINUTES_PER_DAY;
}

/** Includes both ends. */
export function listDates(startDate: CalendarDate, endDate: CalendarDate): CalendarDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, dayIndex) => addDays(startDate, dayIndex));
}

/** Sunday is 0. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function getLocalTime(instant: Date, timezone: string): LocalTime {
  const wallMinute = convertToWallMinute(instant, timezone);
  return { date: getDateOfMinute(wallMinute), minuteOfDay: wallMinute % MINUTES_PER_DAY };
}

export function getInstant({ date, minuteOfDay }: LocalTime, timezone: string): Date {
  const epochMinute = convertToEpochMinute(getDayStartMinute(date) + minuteOfDay, timezone);
  return new Date(epochMinute * MS_PER_MINUTE);
}

import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getLocalTime,
} from '@hereabouts/shared/calendar';
import type { Trip } from '../../../stores/tripsStore';

export const MAX_TRIP_DAY_COUNT = 90;

export type DateRange = Pick<Trip, 'startDate' | 'endDate'>;
export type TripPhase = 'now' | 'upcoming' | 'past';

export function countTripDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function includesDate({ startDate, endDate }: DateRange, date: CalendarDate): boolean {
  return startDate <= date && date <= endDate;
}

export function findDateRangeError(range: DateRange): 'endBeforeStart' | 'tooLong' | null {
  if (range.endDate < range.startDate) {
    return 'endBeforeStart';
  }
  return countTripDays(range) > MAX_TRIP_DAY_COUNT ? 'tooLong' : null;
}

export function getDestinationDate(trip: Trip, now: Date): CalendarDate {
  return getLocalTime(now, trip.timezone).date;
}

export function getTripPhase(trip: Trip, now: Date): TripPhase {
  const today = getDestinationDate(trip, now);
  if (today > trip.endDate) {
    return 'past';
  }
  return today < trip.startDate ? 'upcoming' : 'now';
}

/**
 * Visits keep their dates when the new range overlaps the old one, and otherwise shift with the
 * start. A visit that falls outside the range is dropped; its place stays saved to the trip.
 */
export function rescheduleTrip(trip: Trip, range: DateRange): Trip {
  const { startDate, endDate } = range;
  const hasOverlap = startDate <= trip.endDate && trip.startDate <= endDate;
  const shiftDayCount = hasOverlap ? 0 : countDaysBetween(trip.startDate, startDate);
  const visits = trip.visits
    .map((visit) => ({ ...visit, date: addDays(visit.date, shiftDayCount) }))
    .filter(({ date }) => includesDate(range, date));
  return { ...trip, startDate, endDate, visits };
}

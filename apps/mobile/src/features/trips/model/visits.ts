import { type CalendarDate, countDaysBetween, listDates } from '@hereabouts/shared/calendar';
import { getDayHours } from '@hereabouts/shared/opening-hours';
import type { PlaceSummary } from '../../../stores/placeSummary';
import type { Trip, Visit } from '../../../stores/tripsStore';
import { swapItems } from '../../../utils/arrays';

function isSameVisit(first: Visit, second: Visit): boolean {
  return first.placeId === second.placeId && first.date === second.date;
}

export function hasVisit(trip: Trip, visit: Visit): boolean {
  return trip.visits.some((candidate) => isSameVisit(candidate, visit));
}

/** The visit goes to the end of its day. */
export function addVisit(trip: Trip, visit: Visit): Trip {
  return hasVisit(trip, visit) ? trip : { ...trip, visits: [...trip.visits, visit] };
}

export function removeVisit(trip: Trip, visit: Visit): Trip {
  return { ...trip, visits: trip.visits.filter((candidate) => !isSameVisit(candidate, visit)) };
}

export function moveVisit(trip: Trip, visit: Visit, date: CalendarDate): Trip {
  return addVisit(removeVisit(trip, visit), { ...visit, date });
}

export function swapVisits(trip: Trip, first: Visit, second: Visit): Trip {
  return { ...trip, visits: swapItems(trip.visits, first, second) };
}

/** Skips days that are over or already have the place. Of two equally near, returns the earlier. */
export function findNearestOpenDate(
  trip: Trip,
  place: PlaceSummary,
  closedDate: CalendarDate,
  today: CalendarDate,
): CalendarDate | undefined {
  const countDaysAway = (date: CalendarDate): number =>
    Math.abs(countDaysBetween(closedDate, date));
  return listDates(trip.startDate, trip.endDate)
    .filter((date) => date >= today && !hasVisit(trip, { placeId: place.id, date }))
    .sort((first, second) => countDaysAway(first) - countDaysAway(second))
    .find((date) => getDayHours(place, date).state === 'open');
}

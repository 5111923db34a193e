import { type CalendarDate, listDates } from '@hereabouts/shared/calendar';
import type { Place } from '@hereabouts/shared/contract';
import type { PlaceSummary } from '../../../stores/placeSummary';
import { listTripPlaces, type Trip, type Visit } from '../../../stores/tripsStore';

export interface PlanStop {
  visit: Visit;
  place: PlaceSummary;
}

export interface PlanDay {
  date: CalendarDate;
  stops: PlanStop[];
}

export interface Plan {
  days: PlanDay[];
  unscheduledPlaces: PlaceSummary[];
}

export type PlanRow = { key: string } & (
  | { kind: 'day'; day: PlanDay }
  | { kind: 'visit'; stop: PlanStop; previousStop?: PlanStop; nextStop?: PlanStop }
  | { kind: 'unscheduledHeading' }
  | { kind: 'unscheduledPlace'; place: PlaceSummary }
);

/** A place among `suggestions` replaces its stored summary, because it also has holiday hours. */
export function buildPlan(trip: Trip, suggestions: Place[] = []): Plan {
  const places = listTripPlaces(trip).map(
    (summary) => suggestions.find(({ id }) => id === summary.id) ?? summary,
  );
  const placesById = new Map(places.map((place) => [place.id, place]));
  const stops = trip.visits.flatMap((visit) => {
    const place = placesById.get(visit.placeId);
    return place ? [{ visit, place }] : [];
  });
  const scheduledPlaceIds = new Set(trip.visits.map(({ placeId }) => placeId));

  return {
    days: listDates(trip.startDate, trip.endDate).map((date) => ({
      date,
      stops: stops.filter(({ visit }) => visit.date === date),
    })),
    unscheduledPlaces: places.filter(({ id }) => !scheduledPlaceIds.has(id)),
  };
}

/** Flattens the plan for a virtualized list. */
export function listPlanRows({ days, unscheduledPlaces }: Plan): PlanRow[] {
  const dayRows = days.flatMap((day): PlanRow[] => [
    { key: day.date, kind: 'day', day },
    ...day.stops.map((stop, index): PlanRow => ({
      key: `${day.date}:${stop.place.id}`,
      kind: 'visit',
      stop,
      previousStop: day.stops[index - 1],
      nextStop: day.stops[index + 1],
    })),
  ]);
  if (unscheduledPlaces.length === 0) {
    return dayRows;
  }
  return [
    ...dayRows,
    { key: 'unscheduled', kind: 'unscheduledHeading' },
    ...unscheduledPlaces.map((place): PlanRow => ({
      key: place.id,
      kind: 'unscheduledPlace',
      place,
    })),
  ];
}

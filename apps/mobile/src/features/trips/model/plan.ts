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

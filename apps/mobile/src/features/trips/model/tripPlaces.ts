import { type PlaceSummary, summarizePlace } from '../../../stores/placeSummary';
import { listTripPlaces, type Trip } from '../../../stores/tripsStore';
import { includesDate } from './tripDates';
import { hasVisit } from './visits';

export function addTripPlace(
  trip: Trip,
  place: PlaceSummary,
  index = trip.savedPlaceIds.length,
): Trip {
  if (trip.savedPlaceIds.includes(place.id)) {
    return trip;
  }
  return {
    ...trip,
    savedPlaceIds: trip.savedPlaceIds.toSpliced(index, 0, place.id),
    placesById: { ...trip.placesById, [place.id]: summarizePlace(place) },
  };
}

export function removeTripPlace(trip: Trip, placeId: string): Trip {
  return {
    ...trip,
    savedPlaceIds: trip.savedPlaceIds.filter((id) => id !== placeId),
    placesById: Object.fromEntries(
      Object.entries(trip.placesById).filter(([id]) => id !== placeId),
    ),
    visits: trip.visits.filter((visit) => visit.placeId !== placeId),
  };
}

/** Puts a place and its visits back at their indexes in `previousTrip`, and keeps later changes. */
export function restoreTripPlace(trip: Trip, place: PlaceSummary, previousTrip: Trip): Trip {
  const visits = [...trip.visits];
  for (const [index, visit] of previousTrip.visits.entries()) {
    if (visit.placeId === place.id && includesDate(trip, visit.date) && !hasVisit(trip, visit)) {
      visits.splice(index, 0, visit);
    }
  }
  return { ...addTripPlace(trip, place, previousTrip.savedPlaceIds.indexOf(place.id)), visits };
}

/** Returns the first hotel saved to the trip. Distances are measured from it. */
export function findTripHotel(trip: Trip): PlaceSummary | undefined {
  return listTripPlaces(trip).find(({ categories }) => categories[0] === 'hotel');
}

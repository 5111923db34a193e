import { type PlaceSummary, summarizePlace } from '../../../stores/placeSummary';
import { listTripPlaces, type Trip, type Visit } from '../../../stores/tripsStore';
import { includesDate } from './tripDates';

/** `visits` restores the days of a place whose removal is being undone. */
export function addTripPlace(trip: Trip, place: PlaceSummary, visits: Visit[] = []): Trip {
  if (trip.savedPlaceIds.includes(place.id)) {
    return trip;
  }
  return {
    ...trip,
    savedPlaceIds: [...trip.savedPlaceIds, place.id],
    placesById: { ...trip.placesById, [place.id]: summarizePlace(place) },
    visits: [...trip.visits, ...visits.filter(({ date }) => includesDate(trip, date))],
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

/** Returns the first hotel saved to the trip. Distances are measured from it. */
export function findTripHotel(trip: Trip): PlaceSummary | undefined {
  return listTripPlaces(trip).find(({ categories }) => categories[0] === 'hotel');
}

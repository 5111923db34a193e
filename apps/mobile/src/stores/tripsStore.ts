import type { CalendarDate } from '@hereabouts/shared/calendar';
import type { StoreApi } from 'zustand';
import type { StoreDefinition } from './persistence/createPersistedStore';
import type { PlaceSummary } from './placeSummary';

export interface Visit {
  placeId: string;
  date: CalendarDate;
}

export interface Trip {
  id: string;
  destinationName: string;
  lat: number;
  lng: number;
  timezone: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** In the order in which they were saved. */
  savedPlaceIds: string[];
  placesById: Record<string, PlaceSummary>;
  /** Visits on the same date are in the order of the plan. */
  visits: Visit[];
  coverPhotoRef: string | null;
}

export interface TripsState {
  trips: Trip[];
}

export const TRIPS_STORE: StoreDefinition<TripsState> = {
  key: 'hereabouts.trips',
  version: 1,
  initialState: { trips: [] },
};

export function findTrip({ trips }: TripsState, tripId: string | undefined): Trip | undefined {
  return trips.find(({ id }) => id === tripId);
}

export function addTrip(store: StoreApi<TripsState>, trip: Trip): void {
  store.setState(({ trips }) => ({ trips: [...trips, trip] }));
}

export function updateTrip(
  store: StoreApi<TripsState>,
  tripId: string,
  applyChange: (trip: Trip) => Trip,
): void {
  store.setState(({ trips }) => ({
    trips: trips.map((trip) => (trip.id === tripId ? applyChange(trip) : trip)),
  }));
}

export function deleteTrip(store: StoreApi<TripsState>, tripId: string): void {
  store.setState(({ trips }) => ({ trips: trips.filter(({ id }) => id !== tripId) }));
}

export function listTripPlaces(trip: Trip): PlaceSummary[] {
  return trip.savedPlaceIds.flatMap((placeId) => trip.placesById[placeId] ?? []);
}

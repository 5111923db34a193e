import { useStore } from 'zustand';
import { useStores } from '../../../stores/StoresContext';
import { findTrip, type Trip, updateTrip } from '../../../stores/tripsStore';

export function useTrip(tripId: string | undefined): Trip | undefined {
  return useStore(useStores().trips, (state) => findTrip(state, tripId));
}

export function useUpdateTrip(tripId: string): (applyChange: (trip: Trip) => Trip) => void {
  const stores = useStores();
  return (applyChange) => updateTrip(stores.trips, tripId, applyChange);
}

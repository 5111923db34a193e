import type { Trip } from '../../../stores/tripsStore';
import { getTripPhase, type TripPhase } from './tripDates';

export type TripListRow =
  | { key: string; kind: 'heading'; phase: TripPhase }
  | { key: string; kind: 'activeTrip' | 'pastTrip'; trip: Trip };

const PHASES: TripPhase[] = ['now', 'upcoming', 'past'];

/** Within each phase, the trip closest to today comes first. */
export function buildTripListRows(trips: Trip[], now: Date): TripListRow[] {
  const sortedTrips = [...trips].sort(
    (first, second) => Date.parse(first.startDate) - Date.parse(second.startDate),
  );
  return PHASES.flatMap((phase): TripListRow[] => {
    const phaseTrips = sortedTrips.filter((trip) => getTripPhase(trip, now) === phase);
    if (phaseTrips.length === 0) {
      return [];
    }
    const isPast = phase === 'past';
    const tripRows = phaseTrips.map((trip): TripListRow => ({
      key: trip.id,
      kind: isPast ? 'pastTrip' : 'activeTrip',
      trip,
    }));
    return [{ key: phase, kind: 'heading', phase }, ...(isPast ? tripRows.reverse() : tripRows)];
  });
}

import haversineDistance from 'haversine-distance';

export interface Coordinates {
  lat: number;
  lng: number;
}

export const METERS_PER_LATITUDE_DEGREE = 111_320;

export const TRAVEL_MODES = ['walk', 'drive'] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

const SPEED_M_PER_MINUTE: Record<TravelMode, number> = {
  walk: 5000 / 60,
  drive: 30_000 / 60,
};
const DEFAULT_TRAVEL_MINUTES = 10;
const MAX_TRAVEL_MINUTES = 180;

export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  return haversineDistance([from.lng, from.lat], [to.lng, to.lat]);
}

/** Returns the distance covered in ten minutes. */
export function getDefaultRadiusM(travelMode: TravelMode): number {
  return Math.round(SPEED_M_PER_MINUTE[travelMode] * DEFAULT_TRAVEL_MINUTES);
}

/** Returns at least 1, or null above three hours, where a straight-line estimate misleads. */
export function estimateTravelMinutes(distanceM: number, travelMode: TravelMode): number | null {
  const travelMinutes = Math.max(1, Math.round(distanceM / SPEED_M_PER_MINUTE[travelMode]));
  return travelMinutes > MAX_TRAVEL_MINUTES ? null : travelMinutes;
}

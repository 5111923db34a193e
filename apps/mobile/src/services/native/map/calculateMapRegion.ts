import { type Coordinates, METERS_PER_LATITUDE_DEGREE } from '@hereabouts/shared/geo';
import type { Region } from 'react-native-maps';

// Near a pole the span tends to infinity, and Apple Maps throws on an invalid region.
const MAX_LONGITUDE_DELTA = 180;

export function calculateMapRegion({ lat, lng }: Coordinates, radiusM: number): Region {
  const latitudeDelta = (2 * radiusM) / METERS_PER_LATITUDE_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((lat * Math.PI) / 180);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta,
    longitudeDelta: Math.min(longitudeDelta, MAX_LONGITUDE_DELTA),
  };
}

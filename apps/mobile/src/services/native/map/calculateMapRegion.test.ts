import { calculateDistanceM } from '@hereabouts/shared/geo';
import { calculateMapRegion } from './calculateMapRegion';

describe('calculateMapRegion', () => {
  it('puts the north edge radiusM from the center', () => {
    const center = { lat: 38.7, lng: -9.1 };

    const { latitudeDelta } = calculateMapRegion(center, 1000);

    const northEdge = { ...center, lat: center.lat + latitudeDelta / 2 };
    expect(calculateDistanceM(center, northEdge)).toBeCloseTo(1000, -1);
  });

  it.each([0, 38.7, -64])('puts the east edge radiusM from a center at latitude %d', (lat) => {
    const center = { lat, lng: 0 };

    const { longitudeDelta } = calculateMapRegion(center, 1000);

    expect(calculateDistanceM(center, { lat, lng: longitudeDelta / 2 })).toBeCloseTo(1000, -1);
  });

  it('limits the longitude span at a pole', () => {
    expect(calculateMapRegion({ lat: 90, lng: 0 }, 1000).longitudeDelta).toBe(180);
  });
});

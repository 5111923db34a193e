import { calculateDistanceM, estimateTravelMinutes, getDefaultRadiusM } from './geo';

describe('calculateDistanceM', () => {
  it.each([
    ['along a meridian', { lat: 38, lng: -9 }, { lat: 39, lng: -9 }],
    ['from zero coordinates', { lat: 0, lng: 0 }, { lat: 0, lng: 1 }],
    ['across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }],
  ])('returns 111 km for one degree %s', (_description, from, to) => {
    expect(Math.round(calculateDistanceM(from, to) / 1000)).toBe(111);
  });
});

describe('getDefaultRadiusM', () => {
  it.each([
    ['walk', 833],
    ['drive', 5000],
  ] as const)('returns the ten-minute distance for %s', (travelMode, expectedRadiusM) => {
    expect(getDefaultRadiusM(travelMode)).toBe(expectedRadiusM);
  });
});

describe('estimateTravelMinutes', () => {
  it.each([
    [750, 'walk', 9],
    [790, 'walk', 9],
    [800, 'walk', 10],
    [5000, 'drive', 10],
    [15_000, 'walk', 180],
  ] as const)('rounds %d m by %s to %d minutes', (distanceM, travelMode, expectedMinutes) => {
    expect(estimateTravelMinutes(distanceM, travelMode)).toBe(expectedMinutes);
  });

  it('returns at least one minute', () => {
    expect(estimateTravelMinutes(0, 'drive')).toBe(1);
  });

  it('returns null above three hours', () => {
    expect(estimateTravelMinutes(15_100, 'walk')).toBeNull();
  });
});

import { buildAppleDirectionsUrl, buildGoogleDirectionsUrl, buildPlaceUrl } from './mapUrls';

const destination = { id: 'C', lat: 38.71, lng: -9.13 };

it('links to a place by its encoded name and its ID', () => {
  expect(buildPlaceUrl({ id: 'TEST_PLACE_1', name: 'Salt & Ember #2' })).toBe(
    'https://www.google.com/maps/search/?api=1&query=Salt%20%26%20Ember%20%232&query_place_id=TEST_PLACE_1',
  );
});

it('builds Google directions without an origin', () => {
  expect(buildGoogleDirectionsUrl(destination, 'walk')).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=38.710000%2C-9.130000&travelmode=walking&destination_place_id=C',
  );
});

it('builds Apple directions with the travel mode', () => {
  expect(buildAppleDirectionsUrl(destination, 'drive')).toBe(
    'https://maps.apple.com/?daddr=38.710000%2C-9.130000&dirflg=d',
  );
});

it('keeps every stop when the place IDs would exceed the URL limit', () => {
  const waypoints = Array.from({ length: 9 }, (_, index) => ({
    id: 'x'.repeat(300),
    lat: index,
    lng: index,
  }));

  const url = buildGoogleDirectionsUrl(destination, 'walk', waypoints);

  expect(url.length).toBeLessThanOrEqual(2048);
  expect(new URL(url).searchParams.get('waypoints')?.split('|')).toHaveLength(9);
});

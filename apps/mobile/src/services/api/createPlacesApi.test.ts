import { createFakeHttpClient, type FakeResponse } from '../../../test/fakes/createFakeHttpClient';
import { getErrorKind } from '../interfaces/PlacesApi';
import { createPlacesApi } from './createPlacesApi';

interface GeocodeRun {
  outcome: string;
  durationMs: number;
  urls: string[];
}

async function runGeocode(...responses: [FakeResponse, ...FakeResponse[]]): Promise<GeocodeRun> {
  jest.useFakeTimers({ now: 0 });
  const { httpClient, requests } = createFakeHttpClient(...responses);
  const result = createPlacesApi(httpClient)
    .geocodeText({ query: 'A&B #1+', language: 'en' })
    .then(() => 'success', getErrorKind)
    .then((outcome) => ({ outcome, durationMs: Date.now() }));
  await jest.runAllTimersAsync();
  return { ...(await result), urls: requests.map((request) => httpClient.getUri(request)) };
}

it('encodes the query text', async () => {
  const { urls } = await runGeocode({ status: 200, data: { destinations: [] } });

  expect(urls).toEqual(['https://api.example/v1/geocode?query=A%26B+%231%2B&language=en']);
});

it.each([
  [400, 'failed'],
  [403, 'unavailable'],
  [404, 'notFound'],
  [429, 'unavailable'],
  [504, 'failed'],
])('reports HTTP %d as %s without a retry', async (status, expectedKind) => {
  const { outcome, urls } = await runGeocode({ status });

  expect(outcome).toBe(expectedKind);
  expect(urls).toHaveLength(1);
});

it('succeeds on the retry after a provider failure', async () => {
  const { outcome } = await runGeocode(
    { status: 502 },
    { status: 200, data: { destinations: [] } },
  );

  expect(outcome).toBe('success');
});

it('retries only once', async () => {
  const { urls } = await runGeocode({ status: 502 });

  expect(urls).toHaveLength(2);
});

it('fails after 8 s, the retry included', async () => {
  const run = await runGeocode({ status: 502, delayMs: 5000 }, { status: 200, delayMs: 60_000 });

  expect(run).toMatchObject({ outcome: 'failed', durationMs: 8000 });
});

it('builds a photo URL with the reference and the width', () => {
  const placesApi = createPlacesApi(createFakeHttpClient({ status: 200 }).httpClient);

  expect(placesApi.buildPhotoUrl('places/a/photos/b', 800)).toBe(
    'https://api.example/v1/photos?photoRef=places%2Fa%2Fphotos%2Fb&widthPx=800',
  );
});

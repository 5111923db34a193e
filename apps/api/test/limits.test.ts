import { buildGoogleError } from './support/google-fixtures';
import { SEARCH_AREA, startTestApi } from './support/test-api';

const GEOCODE_URL = '/v1/geocode?query=Lisbon';

describe('rate limit', () => {
  it('responds 429 with Retry-After above the limit', async () => {
    const { http } = await startTestApi({ rateLimitPerMinute: 1 });
    await http.get(GEOCODE_URL).expect(200);

    const response = await http.get(GEOCODE_URL);

    expect(response.status).toBe(429);
    expect(response.body).toMatchObject({ error: { code: 'RATE_LIMITED' } });
    expect(response.headers['retry-after']).toBe('60');
  });

  it('allows ten times as many photo requests', async () => {
    const { http, google } = await startTestApi({ rateLimitPerMinute: 3 });
    google.setJsonResponse({ photoUri: 'https://images.example.com/b' });

    const response = await http.get('/v1/photos?photoRef=places/a/photos/b&widthPx=800');

    expect(response.headers['x-ratelimit-limit']).toBe('30');
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const { http } = await startTestApi({ rateLimitPerMinute: 1, trustedProxyCount: 1 });
    await http.get(GEOCODE_URL).set('X-Forwarded-For', '192.0.2.1');

    const response = await http.get(GEOCODE_URL).set('X-Forwarded-For', '192.0.2.2');

    expect(response.status).toBe(200);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const { http } = await startTestApi({ rateLimitPerMinute: 1, trustedProxyCount: 0 });
    await http.get(GEOCODE_URL).set('X-Forwarded-For', '192.0.2.1');

    const response = await http.get(GEOCODE_URL).set('X-Forwarded-For', '192.0.2.2');

    expect(response.status).toBe(429);
  });
});

describe('daily Google request limit', () => {
  it('responds 429 above the limit without a Google request', async () => {
    const { http, google } = await startTestApi({ google: { dailyRequestLimit: 4 } });
    await http.get('/v1/places').query(SEARCH_AREA).expect(200);

    const response = await http.get(GEOCODE_URL);

    expect(response.status).toBe(429);
    expect(response.body).toMatchObject({ error: { code: 'QUOTA_EXCEEDED' } });
    expect(google.requests).toHaveLength(4);
  });

  it('resets at midnight UTC', async () => {
    const { http } = await startTestApi({ google: { dailyRequestLimit: 1 } });
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-02-08T23:59:59Z'));
    await http.get(GEOCODE_URL).expect(200);
    clock.mockReturnValue(Date.parse('2027-02-09T00:00:00Z'));

    const response = await http.get(GEOCODE_URL);

    expect(response.status).toBe(200);
  });
});

describe('in-flight Google requests', () => {
  it('shares and counts one request for concurrent identical calls', async () => {
    const { placesSource, google } = await startTestApi({ google: { dailyRequestLimit: 1 } });

    await Promise.all([
      placesSource.searchPlaces({ ...SEARCH_AREA, category: 'bar', language: 'en' }),
      placesSource.searchPlaces({ ...SEARCH_AREA, category: 'bar', language: 'en' }),
    ]);

    expect(google.requests).toHaveLength(1);
  });

  it('does not share a request between languages', async () => {
    const { placesSource, google } = await startTestApi();

    await Promise.all([
      placesSource.getReviews('place-1', 'en'),
      placesSource.getReviews('place-1', 'pt'),
    ]);

    expect(google.requests).toHaveLength(2);
  });

  it.each([
    ['successful', {}, 200],
    ['failed', buildGoogleError('INTERNAL', 'Request failed.'), 500],
  ])('does not reuse a %s response', async (_outcome, body, httpStatus) => {
    const { http, google } = await startTestApi();
    google.setJsonResponse(body, httpStatus);
    await http.get(GEOCODE_URL);

    await http.get(GEOCODE_URL);

    expect(google.requests).toHaveLength(2);
  });
});

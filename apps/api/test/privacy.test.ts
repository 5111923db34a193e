import { buildGoogleError, buildGooglePlace } from './support/google-fixtures';
import { SEARCH_AREA, startTestApi, TEST_API_KEY } from './support/test-api';

describe('privacy', () => {
  it('logs only the method, route template, status and duration of a request', async () => {
    const { http, google, logEntries } = await startTestApi();
    google.setJsonResponse(buildGooglePlace());

    await http.get('/v1/places/place-1').query({ language: 'pt' });

    expect(logEntries).toEqual([
      {
        level: 30,
        msg: 'Request completed',
        method: 'GET',
        route: '/v1/places/:id',
        status: 200,
        durationMs: expect.any(Number) as number,
      },
    ]);
  });

  it.each([
    ['key', TEST_API_KEY],
    ['latitude', '38.71'],
    ['query text', 'private query'],
    ['client address', '127.0.0.1'],
  ])('keeps the %s out of the response and log of a Google error', async (_name, value) => {
    const { http, google, logEntries } = await startTestApi();
    google.setJsonResponse(buildGoogleError('INVALID_ARGUMENT', `Invalid value: ${value}`), 400);

    const response = await http
      .get('/v1/places')
      .query({ ...SEARCH_AREA, query: 'private query' })
      .expect(502);

    expect(JSON.stringify([response.headers, response.text, logEntries])).not.toContain(value);
  });

  it('keeps the key out of the response and log of a connection failure', async () => {
    const { http, google, logEntries } = await startTestApi();
    google.setResponseHandler((googleResponse) => googleResponse.destroy());

    const response = await http.get('/v1/places/place-1');

    expect(JSON.stringify([response.text, logEntries])).not.toContain(TEST_API_KEY);
  });

  it("logs Google's reason for a denial without returning it", async () => {
    const { http, google, logEntries } = await startTestApi();
    google.setJsonResponse(
      buildGoogleError('INVALID_ARGUMENT', 'Bad key.', 'API_KEY_INVALID'),
      400,
    );

    const response = await http.get('/v1/places/place-1');

    expect(JSON.stringify(logEntries)).toContain('API_KEY_INVALID');
    expect(response.text).not.toContain('API_KEY_INVALID');
  });

  it('allows no other web origin to read a response', async () => {
    const { http } = await startTestApi();

    const response = await http.get('/health').set('Origin', 'https://example.com');

    expect(response.headers['access-control-allow-origin']).toBeUndefined();
    expect(response.headers['cross-origin-resource-policy']).toBe('same-origin');
  });
});

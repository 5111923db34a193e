import type { ServerResponse } from 'node:http';
import { buildGoogleError } from './support/google-fixtures';
import { SEARCH_AREA, startTestApi } from './support/test-api';

describe('Google errors', () => {
  it.each([
    [400, 'INVALID_ARGUMENT', 'API_KEY_INVALID', 403, 'PROVIDER_DENIED'],
    [400, 'FAILED_PRECONDITION', 'BILLING_DISABLED', 403, 'PROVIDER_DENIED'],
    [403, 'PERMISSION_DENIED', undefined, 403, 'PROVIDER_DENIED'],
    [429, 'RESOURCE_EXHAUSTED', undefined, 429, 'QUOTA_EXCEEDED'],
    [400, 'INVALID_ARGUMENT', undefined, 502, 'PROVIDER_FAILED'],
    [404, 'NOT_FOUND', undefined, 502, 'PROVIDER_FAILED'],
    [500, 'INTERNAL', undefined, 502, 'PROVIDER_FAILED'],
  ])(
    'maps a search error %d %s with reason %s to %d %s',
    async (httpStatus, googleStatus, reason, expectedStatus, expectedCode) => {
      const { http, google } = await startTestApi();
      google.setJsonResponse(buildGoogleError(googleStatus, 'Request failed.', reason), httpStatus);

      const response = await http.get('/v1/places').query(SEARCH_AREA);

      expect(response.status).toBe(expectedStatus);
      expect(response.body).toMatchObject({ error: { code: expectedCode } });
    },
  );

  it.each([
    ['/v1/places/unknown', 400, 'INVALID_ARGUMENT', 'The provided Place ID: unknown is not valid.'],
    ['/v1/places/obsolete', 404, 'NOT_FOUND', 'Not found.'],
    [
      '/v1/photos?photoRef=places/a/photos/expired&widthPx=800',
      400,
      'INVALID_ARGUMENT',
      'The photo resource is invalid.',
    ],
  ])('responds 404 to %s', async (url, httpStatus, googleStatus, message) => {
    const { http, google } = await startTestApi();
    google.setJsonResponse(buildGoogleError(googleStatus, message), httpStatus);

    const response = await http.get(url);

    expect(response.status).toBe(404);
    expect(response.body).toMatchObject({ error: { code: 'NOT_FOUND' } });
  });

  it.each([
    [200, '<html>Sign in</html>', 502],
    [200, '{"places": [', 502],
    [200, '', 502],
    [503, '<html>Unavailable</html>', 502],
    [403, 'GIF89a', 403],
  ])('maps HTTP %d with the non-JSON body "%s" to %d', async (httpStatus, body, expectedStatus) => {
    const { http, google } = await startTestApi();
    google.setResponseHandler((googleResponse) => googleResponse.writeHead(httpStatus).end(body));

    const response = await http.get('/v1/places').query(SEARCH_AREA);

    expect(response.status).toBe(expectedStatus);
  });

  it('responds 502 when the connection closes', async () => {
    const { http, google } = await startTestApi();
    google.setResponseHandler((googleResponse) => googleResponse.destroy());

    const response = await http.get('/v1/places/place-1');

    expect(response.status).toBe(502);
  });

  it.each([
    ['never starts', (): void => undefined],
    ['never ends', (googleResponse: ServerResponse) => googleResponse.write('{')],
  ])('responds 504 when the response %s', async (_description, handleResponse) => {
    const { http, google } = await startTestApi({ google: { timeoutMs: 100 } });
    google.setResponseHandler(handleResponse);

    const response = await http.get('/v1/places/place-1');

    expect(response.status).toBe(504);
    expect(response.body).toMatchObject({ error: { code: 'PROVIDER_TIMEOUT' } });
  });

  it('does not follow a redirect', async () => {
    const { http, google } = await startTestApi();
    google.setResponseHandler((googleResponse) =>
      googleResponse.writeHead(302, { Location: '/other' }).end(),
    );

    const response = await http.get('/v1/places/place-1');

    expect(response.status).toBe(502);
    expect(google.requests).toHaveLength(1);
  });
});

import { SEARCH_AREA, startTestApi } from './support/test-api';

describe('request errors', () => {
  it.each([
    ['/v1/places', 'lat', 'missing', { ...SEARCH_AREA, lat: undefined }],
    ['/v1/places', 'lat', 'empty', { ...SEARCH_AREA, lat: '' }],
    ['/v1/places', 'lat', 'above 90', { ...SEARCH_AREA, lat: 90.1 }],
    ['/v1/places', 'lng', 'not a number', { ...SEARCH_AREA, lng: 'west' }],
    ['/v1/places', 'lng', 'repeated', { ...SEARCH_AREA, lng: [1, 2] }],
    ['/v1/places', 'radiusM', 'zero', { ...SEARCH_AREA, radiusM: 0 }],
    ['/v1/places', 'radiusM', 'above 25000', { ...SEARCH_AREA, radiusM: 25_001 }],
    ['/v1/places', 'category', 'unknown', { ...SEARCH_AREA, category: 'museum' }],
    ['/v1/places', 'rankBy', 'unknown', { ...SEARCH_AREA, rankBy: 'rating' }],
    ['/v1/places', 'query', 'too long', { ...SEARCH_AREA, query: 'a'.repeat(201) }],
    ['/v1/places/place-1', 'language', 'unsupported', { language: 'nl' }],
    ['/v1/geocode', 'query', 'blank', { query: '  ' }],
    ['/v1/photos', 'widthPx', 'above 4800', { photoRef: 'places/a/photos/b', widthPx: 4801 }],
  ])('%s responds 400 and names %s when it is %s', async (path, parameter, _problem, params) => {
    const { http } = await startTestApi();

    const response = await http.get(path).query(params);

    expect(response.status).toBe(400);
    expect(response.body).toHaveProperty('error.code', 'INVALID_REQUEST');
    expect(response.body).toHaveProperty('error.message', expect.stringMatching(`^${parameter}: `));
  });

  it('responds 404 to an unknown route', async () => {
    const { http } = await startTestApi();

    const response = await http.get('/v1/unknown');

    expect(response.status).toBe(404);
    expect(response.body).toEqual({
      error: { code: 'NOT_FOUND', message: 'The resource does not exist' },
    });
  });

  it.each([
    ['malformed', 400, 'INVALID_REQUEST', '{"events": ['],
    ['above 16 kB', 413, 'PAYLOAD_TOO_LARGE', JSON.stringify({ events: 'a'.repeat(16_384) })],
  ])(
    'responds to JSON that is %s with %d %s',
    async (_problem, expectedStatus, expectedCode, body) => {
      const { http } = await startTestApi();

      const response = await http.post('/v1/analytics/events').type('json').send(body);

      expect(response.status).toBe(expectedStatus);
      expect(response.body).toMatchObject({ error: { code: expectedCode } });
    },
  );

  it('logs an unexpected error and hides it from the client', async () => {
    const { http, placesSource, logEntries } = await startTestApi();
    jest.spyOn(placesSource, 'geocodeText').mockRejectedValue(new TypeError('Internal detail'));

    const response = await http.get('/v1/geocode').query({ query: 'Lisbon' });

    expect(response.status).toBe(500);
    expect(response.text).not.toContain('Internal detail');
    expect(JSON.stringify(logEntries)).toContain('Internal detail');
  });
});

import { gzipSync } from 'node:zlib';
import { buildFullSizePage } from './support/full-size-fixtures';
import { buildGooglePlace } from './support/google-fixtures';
import { SEARCH_AREA, searchPlaces, startTestApi, TEST_API_KEY } from './support/test-api';

const SEARCH_CIRCLE = { center: { latitude: 38.71, longitude: -9.14 }, radius: 800 };

describe('GET /v1/places', () => {
  describe('Google requests', () => {
    it('sends one Nearby Search for a category', async () => {
      const { http, google } = await startTestApi();

      await searchPlaces(http, { category: 'bar', language: 'pt' });

      expect(google.requests).toMatchObject([
        {
          method: 'POST',
          url: '/v1/places:searchNearby',
          headers: { 'x-goog-api-key': TEST_API_KEY },
          body: {
            includedTypes: ['bar', 'pub', 'wine_bar'],
            locationRestriction: { circle: SEARCH_CIRCLE },
            languageCode: 'pt',
          },
        },
      ]);
    });

    it('sends four Nearby Searches without a category', async () => {
      const { http, google } = await startTestApi();

      await searchPlaces(http);

      expect(google.requests).toHaveLength(4);
    });

    it('sends one Text Search for a query', async () => {
      const { http, google } = await startTestApi();

      await searchPlaces(http, { query: 'Salt & Ember #2' });

      expect(google.requests).toMatchObject([
        {
          url: '/v1/places:searchText',
          body: {
            textQuery: 'Salt & Ember #2',
            locationBias: { circle: SEARCH_CIRCLE },
            languageCode: 'en',
          },
        },
      ]);
    });

    it('leaves reviews, which raise the price, out of the field mask', async () => {
      const { http, google } = await startTestApi();

      await searchPlaces(http, { category: 'cafe' });

      const fieldMask = google.requests[0]?.headers['x-goog-fieldmask'];
      expect(fieldMask).toContain('places.id,places.displayName');
      expect(fieldMask).not.toContain('reviews');
    });

    it.each([
      [{ radiusM: 1000 }, 'DISTANCE'],
      [{ radiusM: 1001 }, 'POPULARITY'],
      [{ radiusM: 500, rankBy: 'popularity' }, 'POPULARITY'],
      [{ radiusM: 5000, rankBy: 'distance' }, 'DISTANCE'],
      [{ radiusM: 5000, query: 'forno' }, 'RELEVANCE'],
    ])('ranks %j by %s', async (params, rankPreference) => {
      const { http, google } = await startTestApi();

      await searchPlaces(http, { category: 'cafe', ...params });

      expect(google.requests).toMatchObject([{ body: { rankPreference } }]);
    });
  });

  describe('results', () => {
    it('returns no places for an empty object', async () => {
      const { http, google } = await startTestApi();
      google.setJsonResponse({});

      const places = await searchPlaces(http);

      expect(places).toEqual([]);
    });

    it('returns a place once, with every category whose search returned it', async () => {
      const { http, google } = await startTestApi();
      google.setJsonResponse({ places: [buildGooglePlace({ types: ['cafe'] })] });

      const places = await searchPlaces(http);

      expect(places).toMatchObject([{ categories: ['cafe', 'restaurant', 'hotel', 'bar'] }]);
    });

    it('assigns the searched category to a place of an unknown type', async () => {
      const { http, google } = await startTestApi();
      google.setJsonResponse({ places: [buildGooglePlace({ types: ['cider_house'] })] });

      const places = await searchPlaces(http, { category: 'bar' });

      expect(places).toMatchObject([{ categories: ['bar'] }]);
    });

    it.each([
      ['the radius', {}, { location: { latitude: 38.72, longitude: -9.14 } }],
      ['the requested category', { category: 'cafe' }, { types: ['hotel'] }],
      ['the four categories', {}, { types: ['barber_shop'] }],
    ])('drops a name match outside %s', async (_description, params, overrides) => {
      const { http, google } = await startTestApi();
      google.setJsonResponse({
        places: [
          buildGooglePlace({ id: 'outside', ...overrides }),
          buildGooglePlace({ id: 'inside' }),
        ],
      });

      const places = await searchPlaces(http, { query: 'amêndoa', ...params });

      expect(places).toMatchObject([{ id: 'inside' }]);
    });

    it.each(['id', 'displayName', 'location'])(
      'drops and logs a place without %s',
      async (field) => {
        const { http, google, logEntries } = await startTestApi();
        google.setJsonResponse({
          places: [buildGooglePlace({ [field]: undefined }), buildGooglePlace({ id: 'valid' })],
        });

        const places = await searchPlaces(http, { category: 'cafe' });

        expect(places).toMatchObject([{ id: 'valid' }]);
        expect(JSON.stringify(logEntries)).toContain(`invalid_type at ${field}`);
      },
    );
  });

  describe('response size', () => {
    it('keeps only the first photo and its attribution', async () => {
      const { http, google } = await startTestApi();
      const photos = [
        { name: 'places/place-1/photos/first', authorAttributions: [{ displayName: 'Marta' }] },
        { name: 'places/place-1/photos/second', authorAttributions: [{ displayName: 'Rui' }] },
      ];
      google.setJsonResponse({ places: [buildGooglePlace({ photos })] });

      const places = await searchPlaces(http, { category: 'cafe' });

      expect(places).toMatchObject([
        {
          photoRefs: ['places/place-1/photos/first'],
          photoAttributions: [{ authors: [{ name: 'Marta' }] }],
        },
      ]);
    });

    it("is at most a quarter of Google's for a full page, both gzipped", async () => {
      const { http, google } = await startTestApi();
      const googlePage = buildFullSizePage('cafe');
      google.setJsonResponse(googlePage);

      const response = await http
        .get('/v1/places')
        .query({ ...SEARCH_AREA, category: 'cafe' })
        .set('Accept-Encoding', 'gzip');

      const googleByteCount = gzipSync(JSON.stringify(googlePage)).byteLength;
      expect(response.body).toHaveProperty('places.length', 20);
      expect(response.headers['content-encoding']).toBe('gzip');
      expect(gzipSync(response.text).byteLength).toBeLessThanOrEqual(googleByteCount / 4);
    });
  });
});

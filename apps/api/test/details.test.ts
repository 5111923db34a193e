import { detailsResponseSchema } from '@hereabouts/shared/contract';
import { buildPeriod } from '@hereabouts/shared/test/factories';
import { buildFullSizeDetails } from './support/full-size-fixtures';
import { buildGooglePeriod, buildGooglePlace } from './support/google-fixtures';
import { startTestApi } from './support/test-api';

describe('GET /v1/places/:id', () => {
  it('gets the place and its reviews with one Google request', async () => {
    const { http, google } = await startTestApi();
    google.setJsonResponse(buildGooglePlace());

    await http.get('/v1/places/place-1').query({ language: 'ja' }).expect(200);

    expect(google.requests).toMatchObject([
      { method: 'GET', url: '/v1/places/place-1?languageCode=ja' },
    ]);
    expect(google.requests[0]?.headers['x-goog-fieldmask']).toMatch(/^id,.*,reviews$/);
  });

  it('returns every photo and review', async () => {
    const { http, google } = await startTestApi();
    google.setJsonResponse(buildFullSizeDetails('place-1'));

    const response = await http.get('/v1/places/place-1');

    const { place, reviews } = detailsResponseSchema.parse(response.body);
    expect(place.photoRefs).toHaveLength(10);
    expect(place.photoAttributions).toHaveLength(10);
    expect(reviews).toHaveLength(5);
  });

  it('returns the contact details, rating and attributions', async () => {
    const { http, google } = await startTestApi();
    google.setJsonResponse(
      buildGooglePlace({
        primaryTypeDisplayName: { text: 'Coffee shop' },
        formattedAddress: 'Rua do Forno 12, Lisboa',
        nationalPhoneNumber: '21 000 0000',
        internationalPhoneNumber: '+351 21 000 0000',
        websiteUri: 'http://example.com/amendoa',
        googleMapsUri: 'https://example.com/map',
        googleMapsLinks: { reviewsUri: 'https://example.com/reviews' },
        rating: 4.5,
        userRatingCount: 862,
        attributions: [{ provider: 'City Guide', providerUri: '//example.com/guide' }],
      }),
    );

    const response = await http.get('/v1/places/place-1');

    expect(detailsResponseSchema.parse(response.body).place).toMatchObject({
      primaryTypeLabel: 'Coffee shop',
      address: 'Rua do Forno 12, Lisboa',
      phone: '+351 21 000 0000',
      website: 'http://example.com/amendoa',
      mapsUrl: 'https://example.com/map',
      reviewsUrl: 'https://example.com/reviews',
      rating: 4.5,
      ratingCount: 862,
      attributions: [{ name: 'City Guide', url: 'https://example.com/guide' }],
    });
  });

  it('returns regular, current and kitchen hours', async () => {
    const { http, google } = await startTestApi();
    google.setJsonResponse(
      buildGooglePlace({
        regularOpeningHours: {
          openNow: false,
          periods: [buildGooglePeriod('Mon 09:00', 'Mon 22:00')],
          weekdayDescriptions: ['lunes: 9:00–22:00'],
        },
        currentOpeningHours: {
          openNow: true,
          periods: [buildGooglePeriod('2027-02-08 01:00', '2027-02-08 10:00')],
        },
        regularSecondaryOpeningHours: [
          {
            secondaryHoursType: 'DELIVERY',
            periods: [buildGooglePeriod('Mon 18:00', 'Mon 20:00')],
          },
          { secondaryHoursType: 'KITCHEN', periods: [buildGooglePeriod('Mon 12:00', 'Mon 21:00')] },
        ],
      }),
    );

    const response = await http.get('/v1/places/place-1');

    expect(detailsResponseSchema.parse(response.body).place).toMatchObject({
      openNow: true,
      weeklyHours: ['lunes: 9:00–22:00'],
      regularPeriods: [buildPeriod('Mon 09:00', 'Mon 22:00')],
      currentPeriods: { startDate: '2027-02-08', periods: [{ openMinute: 60, closeMinute: 600 }] },
      kitchenPeriods: [buildPeriod('Mon 12:00', 'Mon 21:00')],
    });
  });

  it('returns empty values for the fields that Google omits', async () => {
    const { http, google } = await startTestApi();
    google.setJsonResponse(buildGooglePlace({ types: undefined }));

    const response = await http.get('/v1/places/place-1');

    expect(detailsResponseSchema.parse(response.body)).toMatchObject({
      place: {
        categories: [],
        address: '',
        phone: null,
        rating: null,
        ratingCount: 0,
        businessStatus: 'operational',
        openNow: null,
        regularPeriods: null,
        currentPeriods: null,
        photoRefs: [],
      },
      reviews: [],
    });
  });

  it('drops an invalid review and keeps the others', async () => {
    const { http, google } = await startTestApi();
    google.setJsonResponse(buildGooglePlace({ reviews: [{ rating: 9 }, { rating: 4 }] }));

    const response = await http.get('/v1/places/place-1');

    expect(response.body).toMatchObject({ reviews: [{ placeId: 'place-1', rating: 4 }] });
  });

  it('responds 502 when the place is invalid', async () => {
    const { http, google } = await startTestApi();
    google.setJsonResponse({});

    const response = await http.get('/v1/places/place-1');

    expect(response.status).toBe(502);
  });

  it.each(['..%2Fother', 'id%3Ffields=*', 'id%23fragment', 'id:searchText', 'two%20words', '%FF'])(
    'responds 404 to the malformed ID %s without a Google request',
    async (placeId) => {
      const { http, google } = await startTestApi();

      const response = await http.get(`/v1/places/${placeId}`);

      expect(response.status).toBe(404);
      expect(google.requests).toEqual([]);
    },
  );
});

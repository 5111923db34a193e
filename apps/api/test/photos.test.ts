import { startTestApi } from './support/test-api';

const PHOTO_PARAMS = { photoRef: 'places/place-1/photos/photo-1', widthPx: 800 };

describe('GET /v1/photos', () => {
  it('redirects to the image', async () => {
    const { http, google } = await startTestApi();
    google.setJsonResponse({ photoUri: 'https://images.example.com/photo-1=w800' });

    const response = await http.get('/v1/photos').query(PHOTO_PARAMS);

    expect(response.status).toBe(302);
    expect(response.headers.location).toBe('https://images.example.com/photo-1=w800');
  });

  it('requests the image URL once, at the given width', async () => {
    const { http, google } = await startTestApi();
    google.setJsonResponse({ photoUri: 'https://images.example.com/photo-1=w800' });

    await http.get('/v1/photos').query(PHOTO_PARAMS);

    expect(google.requests).toMatchObject([
      { url: '/v1/places/place-1/photos/photo-1/media?maxWidthPx=800&skipHttpRedirect=true' },
    ]);
  });

  it.each([{}, { photoUri: 'data:image/png;base64,AAAA' }])(
    'responds 502 to the Google body %j',
    async (body) => {
      const { http, google } = await startTestApi();
      google.setJsonResponse(body);

      const response = await http.get('/v1/photos').query(PHOTO_PARAMS);

      expect(response.status).toBe(502);
    },
  );

  it.each([
    'places/../photos/photo-1',
    'places/place-1/photos/photo-1/extra',
    'places/place-1/photos/photo-1?maxWidthPx=1',
    'places/place-1/photos/%2E%2E',
    'places/place-1',
  ])('rejects the photoRef %s without a Google request', async (photoRef) => {
    const { http, google } = await startTestApi();

    const response = await http.get('/v1/photos').query({ ...PHOTO_PARAMS, photoRef });

    expect(response.status).toBe(400);
    expect(google.requests).toEqual([]);
  });
});

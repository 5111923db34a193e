import { startTestApi } from './support/test-api';

const NAIROBI_RESULT = {
  formattedAddress: 'Nairobi, Kenya',
  location: { latitude: -1.2921, longitude: 36.8219 },
};

describe('GET /v1/geocode', () => {
  it('returns each destination with its time zone', async () => {
    const { http, google } = await startTestApi();
    google.setJsonResponse({ results: [NAIROBI_RESULT] });

    const response = await http.get('/v1/geocode').query({ query: 'nairobi' });

    expect(response.body).toEqual({
      destinations: [
        {
          name: 'Nairobi',
          formattedAddress: 'Nairobi, Kenya',
          lat: -1.2921,
          lng: 36.8219,
          timezone: 'Africa/Nairobi',
        },
      ],
    });
  });

  it('names a city after its address component when the address starts with the country', async () => {
    const { http, google } = await startTestApi();
    const result = {
      formattedAddress: '日本、京都府京都市',
      location: { latitude: 35.0116, longitude: 135.7681 },
      types: ['locality', 'political'],
      addressComponents: [
        { longText: '日本', types: ['country', 'political'] },
        { longText: '京都市', types: ['locality', 'political'] },
      ],
    };
    google.setJsonResponse({ results: [result] });

    const response = await http.get('/v1/geocode').query({ query: '京都', language: 'ja' });

    expect(response.body).toMatchObject({ destinations: [{ name: '京都市' }] });
  });

  it('drops a result without a location', async () => {
    const { http, google } = await startTestApi();
    google.setJsonResponse({ results: [{ formattedAddress: 'Nowhere' }, NAIROBI_RESULT] });

    const response = await http.get('/v1/geocode').query({ query: 'n' });

    expect(response.body).toMatchObject({ destinations: [{ name: 'Nairobi' }] });
  });

  it('returns no destinations for an empty object', async () => {
    const { http, google } = await startTestApi();
    google.setJsonResponse({});

    const response = await http.get('/v1/geocode').query({ query: 'zzzz' });

    expect(response.body).toEqual({ destinations: [] });
  });

  it('sends the query as one encoded path segment', async () => {
    const { http, google } = await startTestApi();

    await http.get('/v1/geocode').query({ query: '../São Paulo?#', language: 'pt' });

    expect(google.requests).toMatchObject([
      { url: '/v4/geocode/address/..%2FS%C3%A3o%20Paulo%3F%23?languageCode=pt' },
    ]);
  });

  it.each(['.', '..'])('sends no Google request for the dot segment "%s"', async (query) => {
    const { http, google } = await startTestApi();

    const response = await http.get('/v1/geocode').query({ query });

    expect(response.body).toEqual({ destinations: [] });
    expect(google.requests).toEqual([]);
  });
});

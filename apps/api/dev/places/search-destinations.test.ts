import { searchDestinations } from './search-destinations';

describe('searchDestinations', () => {
  it.each([
    ['lis', 'Lisbon'],
    ['Lisboa', 'Lisbon'],
    ['Tokio', 'Tokyo'],
    ['東京', 'Tokyo'],
    ['Londres', 'London'],
    ['Nueva York', 'New York'],
    ['york', 'New York'],
    ['Paris, France', 'Paris'],
    ['London, UK', 'London'],
    ['nairobi kenya', 'Nairobi'],
    ['belem', 'Belém'],
    ['Shibuya, Tokyo', 'Shibuya'],
  ])('matches the query "%s" to %s', (query, expectedName) => {
    expect(searchDestinations(query)).toMatchObject([{ name: expectedName }]);
  });

  it.each(['Atlantis', 'Paris, Texas', ','])('returns no destination for "%s"', (query) => {
    expect(searchDestinations(query)).toEqual([]);
  });

  it('returns the address, position and time zone', () => {
    expect(searchDestinations('Paris')).toEqual([
      {
        name: 'Paris',
        formattedAddress: 'Paris, Île-de-France, France',
        lat: 48.8566,
        lng: 2.3522,
        timezone: 'Europe/Paris',
      },
    ]);
  });
});

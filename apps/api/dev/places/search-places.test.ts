import type { SearchRequest } from '@hereabouts/shared/contract';
import { searchSamplePlaces } from './search-places';

const LISBON = { lat: 38.7107, lng: -9.1365 };
const TOKYO = { lat: 35.6812, lng: 139.7671 };

function searchNames(overrides: Partial<SearchRequest>): string[] {
  const places = searchSamplePlaces({ ...LISBON, radiusM: 830, language: 'en', ...overrides });
  return places.map(({ name }) => name);
}

describe('searchSamplePlaces', () => {
  it('leaves out places beyond the radius', () => {
    expect(searchNames({ radiusM: 150 })).toEqual(['Café Amêndoa']);
  });

  it('leaves out places of other categories', () => {
    expect(searchNames({ radiusM: 250, category: 'restaurant' })).toEqual(['Forno da Sé']);
  });

  it('ranks the nearest places first by distance', () => {
    const names = searchNames({ rankBy: 'distance' });

    expect(names.slice(0, 2)).toEqual(['Café Amêndoa', 'Forno da Sé']);
  });

  it('ranks the place with the most ratings first by popularity', () => {
    const names = searchNames({ rankBy: 'popularity' });

    expect(names[0]).toBe('Pastelaria Flor do Carmo');
  });

  it('limits a text search to 20 places', () => {
    expect(searchNames({ query: 'a' })).toHaveLength(20);
  });

  it('returns more than 20 places across the categories', () => {
    expect(searchNames({}).length).toBeGreaterThan(20);
  });

  it.each([
    [' CAFE amendoa ', 'Café Amêndoa', LISBON],
    ['forno   da se', 'Forno da Sé', LISBON],
    ['muhlenbrucke', 'Gasthaus zur alten Mühlenbrücke', LISBON],
    ['pizza', 'Forno da Sé', LISBON],
    ['珈琲', '青空珈琲本店', TOKYO],
    ['ramen', 'Menya Aozora', TOKYO],
  ])('matches the query "%s" to %s', (query, expectedName, location) => {
    expect(searchNames({ ...location, query })).toEqual([expectedName]);
  });
});

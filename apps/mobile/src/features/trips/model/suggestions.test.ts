import { buildPlace, buildTokyoPlace, buildTrip } from '../../../../test/factories';
import { applySuggestions, rankSuggestions, recommendPlaces } from './suggestions';

describe('rankSuggestions', () => {
  it('ranks 4.6 from 2,400 reviews above 5.0 from 3', () => {
    const fewReviews = buildPlace({ rating: 5, ratingCount: 3 });
    const manyReviews = buildPlace({ rating: 4.6, ratingCount: 2400 });

    expect(rankSuggestions([fewReviews, manyReviews], 'cafe')).toEqual([manyReviews, fewReviews]);
  });

  it.each(['temporarilyClosed', 'permanentlyClosed'] as const)(
    'leaves out a %s place',
    (businessStatus) => {
      expect(rankSuggestions([buildPlace({ businessStatus })], 'cafe')).toEqual([]);
    },
  );
});

describe('recommendPlaces', () => {
  const cafe = buildPlace({ id: 'cafe', categories: ['cafe'], rating: 4.4 });
  const bar = buildPlace({ id: 'bar', categories: ['bar'], rating: 4.6 });
  const hotel = buildPlace({ id: 'hotel', categories: ['hotel'], rating: 4.9 });

  it('puts the most saved category first and leaves out categories without saves', () => {
    const recommendations = recommendPlaces(
      [hotel, bar, cafe],
      [cafe, cafe, cafe, bar],
      buildTrip(),
    );

    expect(recommendations).toEqual([
      { place: cafe, category: 'cafe', savedCount: 3 },
      { place: bar, category: 'bar', savedCount: 1 },
    ]);
  });

  it('ranks by rating between equally saved categories', () => {
    expect(recommendPlaces([cafe, bar], [cafe, bar], buildTrip())).toMatchObject([
      { place: bar },
      { place: cafe },
    ]);
  });

  it('leaves out places that are already in the trip', () => {
    expect(recommendPlaces([cafe], [cafe], buildTrip([cafe]))).toEqual([]);
  });
});

describe('applySuggestions', () => {
  it('refreshes the cover from the best place that has a photo', () => {
    const places = [
      buildTokyoPlace({ rating: 4.1, photoRefs: ['third'] }),
      buildTokyoPlace({ rating: 4.9 }),
      buildTokyoPlace({ rating: 4.5, photoRefs: ['second'] }),
    ];

    expect(
      applySuggestions(buildTrip([], { coverPhotoRef: 'expired' }), places).coverPhotoRef,
    ).toBe('second');
  });

  it('gives a pinned destination the zone of its nearest place', () => {
    expect(
      applySuggestions(buildTrip([], { timezone: 'Europe/Berlin' }), [buildTokyoPlace()]).timezone,
    ).toBe('Asia/Tokyo');
  });
});

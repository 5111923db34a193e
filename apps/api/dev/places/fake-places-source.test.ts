import { createFakePlacesSource } from './fake-places-source';

const source = createFakePlacesSource();

afterEach(() => {
  jest.useRealTimers();
});

describe('searchPlaces', () => {
  it('omits the reviews link, as a Google search does', async () => {
    const request = { lat: 38.7107, lng: -9.1365, radiusM: 830, query: 'Forno da Sé' };

    const places = await source.searchPlaces({ ...request, language: 'en' });

    expect(places).toMatchObject([{ reviewsUrl: null }]);
  });
});

describe('getDetails', () => {
  it('returns every photo', async () => {
    const place = await source.getDetails('lisbon-forno-da-se', 'en');

    expect(place.photoRefs).toHaveLength(9);
  });

  it.each([
    [true, 'during a shift', 'lisbon-forno-da-se', '2027-02-09T13:00:00Z'],
    [false, 'between shifts', 'lisbon-forno-da-se', '2027-02-09T17:00:00Z'],
    [false, 'on a holiday', 'lisbon-horta-do-chiado', '2027-02-10T13:00:00Z'],
    [false, 'while temporarily closed', 'lisbon-ramen-do-cais', '2027-02-09T13:00:00Z'],
    [null, 'for unknown hours', 'lisbon-quiosque-do-limoeiro', '2027-02-09T13:00:00Z'],
  ])('sets openNow to %s %s', async (expectedOpenNow, _condition, placeId, now) => {
    jest.useFakeTimers({ now: new Date(now) });

    const place = await source.getDetails(placeId, 'en');

    expect(place.openNow).toBe(expectedOpenNow);
  });

  it("starts the dated periods on today's date in the place's zone", async () => {
    jest.useFakeTimers({ now: new Date('2027-02-08T20:00:00Z') });

    const place = await source.getDetails('tokyo-menya-aozora', 'en');

    expect(place.currentPeriods?.startDate).toBe('2027-02-09');
  });

  it('rejects an unknown ID as notFound', async () => {
    await expect(source.getDetails('unknown', 'en')).rejects.toMatchObject({ kind: 'notFound' });
  });
});

describe('getReviews', () => {
  it('returns at most five reviews', async () => {
    await expect(source.getReviews('lisbon-cafe-amendoa', 'en')).resolves.toHaveLength(5);
  });

  it('returns no reviews for a place without a rating', async () => {
    await expect(source.getReviews('lisbon-quiosque-do-limoeiro', 'en')).resolves.toEqual([]);
  });

  it('returns the original text with a translated review', async () => {
    const [review] = await source.getReviews('lisbon-forno-da-se', 'en');

    expect(review?.text).toMatch(/^Thin, blistered crust/);
    expect(review?.originalText).toMatch(/^Massa fina/);
  });

  it('does not translate a review written in the requested language', async () => {
    const [review] = await source.getReviews('lisbon-forno-da-se', 'pt');

    expect(review?.text).toMatch(/^Massa fina/);
    expect(review?.originalText).toBeNull();
  });

  it('includes the month of the visit in Paris', async () => {
    jest.useFakeTimers({ now: new Date('2027-02-02T12:00:00Z') });

    const [review] = await source.getReviews('paris-le-merle-bavard', 'en');

    expect(review).toMatchObject({ relativeTime: '4 days ago', visitDate: '2027-01' });
  });

  it('rejects an unknown ID as notFound', async () => {
    await expect(source.getReviews('unknown', 'en')).rejects.toMatchObject({ kind: 'notFound' });
  });
});

describe('getPhotoUrl', () => {
  it('returns a relative URL', async () => {
    const photoRef = 'places/lisbon-forno-da-se/photos/8';

    const url = await source.getPhotoUrl({ photoRef, widthPx: 800 });

    expect(url).toBe('/sample-photos/places/lisbon-forno-da-se/photos/8?widthPx=800');
  });

  it('rejects an unknown reference as notFound', async () => {
    const request = { photoRef: 'places/lisbon-forno-da-se/photos/9', widthPx: 800 };

    await expect(source.getPhotoUrl(request)).rejects.toMatchObject({ kind: 'notFound' });
  });
});

import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../../test/actions';
import {
  buildPeriod,
  buildReview,
  buildTokyoPlace,
  buildTrip,
  offsetNorth,
  TOKYO,
} from '../../../../../test/factories';
import { renderApp } from '../../../../../test/renderApp';

const ramen = buildTokyoPlace({ id: 'ramen', name: 'Menya Aozora', ...offsetNorth(1200, TOKYO) });
const hotel = buildTokyoPlace({
  id: 'hotel',
  name: 'Hotel Kawa',
  categories: ['hotel'],
  ...offsetNorth(900, TOKYO),
});
const options = { url: '/trip/trip-1', trips: [buildTrip()], places: [ramen, hotel] };

describe('open days', () => {
  it('shows on which trip days a place is open', async () => {
    await renderApp(options);

    expect(screen.getByRole('button', { name: /^Menya/ })).toHaveAccessibleName(
      /Mon 5: Closed, Tue 6: Open, Wed 7: Open, Thu 8: Open$/,
    );
  });

  it('shows weekdays for a trip above a week', async () => {
    await renderApp({ ...options, trips: [buildTrip([], { endDate: '2027-04-12' })] });

    expect(screen.getByRole('button', { name: /^Menya/ })).toHaveAccessibleName(
      /Mon: Closed, Tue: Open, .*Sun: Open$/,
    );
  });

  it('does not count a period that runs over from the night before', async () => {
    await renderApp({
      ...options,
      places: [{ ...ramen, regularPeriods: [buildPeriod('Mon 19:00', 'Tue 02:00')] }],
    });

    expect(screen.getByRole('button', { name: /^Menya/ })).toHaveAccessibleName(
      /Mon 5: Open, Tue 6: Closed/,
    );
  });

  it.each([
    ['2027-04-01', 1],
    ['2027-04-02', 0],
  ])(
    'with dated hours from %s, shows %d note about usual hours',
    async (startDate, expectedNoteCount) => {
      await renderApp({
        ...options,
        places: [{ ...ramen, currentPeriods: { startDate, periods: [], specialDates: [] } }],
      });

      expect(screen.queryAllByText(/^Usual hours/)).toHaveLength(expectedNoteCount);
    },
  );
});

describe('distances', () => {
  it('measures from the destination', async () => {
    await renderApp(options);

    expect(screen.getByText(/1.2 km from the centre/)).toBeVisible();
  });

  it('measures from the hotel once one is saved to the trip', async () => {
    await renderApp({ ...options, trips: [buildTrip([hotel])] });

    expect(screen.getByText(/300 m from Hotel Kawa/)).toBeVisible();
  });
});

describe('Place details opened from a trip', () => {
  it("uses the trip's origin and offers Save to trip", async () => {
    await renderApp({ ...options, trips: [buildTrip([hotel])] });

    await pressButton(/^Menya/);

    expect(screen.getByText('300 m from Hotel Kawa')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save to trip' })).toBeVisible();
  });

  it('gives no arrival warning', async () => {
    const { services } = await renderApp({ ...options, now: '2027-04-06T21:55+09:00' });
    services.location.state.position = TOKYO;

    await pressButton(/^Menya/);

    expect(screen.getByText('Open, closes 22:00')).toBeVisible();
    expect(screen.queryByText(/you arrive/)).toBeNull();
  });
});

describe('requests', () => {
  it('makes one for all categories and views', async () => {
    const { services } = await renderApp(options);

    await pressControl('radio', 'Hotels');
    await pressControl('radio', 'Map');
    await pressControl('radio', 'My plan');

    expect(services.placesApi.searchPlaces.mock.calls).toEqual([
      [{ lat: TOKYO.lat, lng: TOKYO.lng, radiusM: 5000, rankBy: 'popularity', language: 'en' }],
    ]);
    expect(services.placesApi.getDetails).not.toHaveBeenCalled();
  });

  it('loads reviews on expansion', async () => {
    await renderApp({
      ...options,
      reviews: [buildReview({ placeId: 'ramen', text: 'Rich broth.' })],
    });

    await pressButton('Reviews, Menya Aozora');

    expect(screen.getByText('Rich broth.')).toBeVisible();
  });

  it('makes none when a place is opened after its reviews', async () => {
    const { services } = await renderApp(options);
    await pressButton('Reviews, Menya Aozora');

    await pressButton(/^Menya/);

    expect(services.placesApi.getDetails).toHaveBeenCalledTimes(1);
  });
});

describe('Save to trip', () => {
  const visits = [{ placeId: 'ramen', date: '2027-04-06' }];

  it('adds the place to the plan', async () => {
    await renderApp(options);

    await pressButton('Save to trip, Menya Aozora');

    expect(screen.getByRole('radio', { name: 'My plan · 1' })).toBeVisible();
  });

  it('removes a saved place and its visits', async () => {
    const { stores } = await renderApp({ ...options, trips: [buildTrip([ramen], { visits })] });

    await pressButton('Saved to trip, Menya Aozora');

    expect(stores.trips.getState().trips).toEqual([buildTrip()]);
  });

  it('restores the visits on Undo', async () => {
    const trips = [buildTrip([ramen], { visits })];
    const { stores } = await renderApp({ ...options, trips });
    await pressButton('Saved to trip, Menya Aozora');

    await pressButton('Undo');

    expect(stores.trips.getState().trips).toEqual(trips);
  });
});

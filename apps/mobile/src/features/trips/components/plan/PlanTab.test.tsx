import { addDays } from '@hereabouts/shared/calendar';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../../test/actions';
import {
  buildPlaces,
  buildTokyoPlace,
  buildTrip,
  offsetNorth,
  TOKYO,
} from '../../../../../test/factories';
import {
  countPhotoPlaceholders,
  getOpenedUrls,
  getPhotoUris,
  getRowTitles,
} from '../../../../../test/queries';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../../../../test/renderApp';
import type { Trip, Visit } from '../../../../stores/tripsStore';

const MONDAY = '2027-04-05';
const TUESDAY = '2027-04-06';
const ramen = buildTokyoPlace({ id: 'ramen', name: 'Ramen' });
const sushi = buildTokyoPlace({ id: 'sushi', name: 'Sushi', ...offsetNorth(650, TOKYO) });
const tuesdayTrip = buildTrip([ramen, sushi], {
  visits: [ramen, sushi].map(({ id }) => ({ placeId: id, date: TUESDAY })),
});

async function renderPlan(trip: Trip, options?: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderApp({ url: '/trip/trip-1', trips: [trip], ...options });
  await pressControl('radio', /^My plan/);
  return app;
}

function getVisits({ stores }: RenderedApp): Visit[] {
  return stores.trips.getState().trips.flatMap(({ visits }) => visits);
}

describe('a day', () => {
  it("shows each visit's hours and the distance from the previous one", async () => {
    await renderPlan(tuesdayTrip);

    expect(screen.getByRole('button', { name: 'Sushi, 11:00–22:00' })).toBeVisible();
    expect(screen.getByText('650 m from Ramen')).toBeVisible();
  });

  it('reorders its visits', async () => {
    await renderPlan(tuesdayTrip);

    await pressButton('Move Sushi up');

    expect(getRowTitles(/11:00–22:00/)).toEqual(['Sushi', 'Ramen']);
  });

  it('opens its visits as a route on premium', async () => {
    await renderPlan(tuesdayTrip, { isPremium: true });

    await pressButton('Route, Tue 6 Apr');

    expect(getOpenedUrls()).toEqual([
      expect.stringContaining('destination_place_id=sushi&waypoint_place_ids=ramen'),
    ]);
  });
});

describe('choosing days', () => {
  it('marks the days on which the place is closed', async () => {
    await renderPlan(buildTrip([ramen]));

    await pressButton('Choose days, Ramen');

    expect(screen.getByRole('checkbox', { name: /Closed/ })).toHaveAccessibleName(
      'Mon 5 Apr, Closed',
    );
  });

  it('accepts the last day of the trip', async () => {
    const app = await renderPlan(buildTrip([ramen]));

    await pressButton('Choose days, Ramen');
    await pressControl('checkbox', /^Thu 8 Apr/);

    expect(getVisits(app)).toEqual([{ placeId: 'ramen', date: '2027-04-08' }]);
  });

  it('shows one place on two days as two visits', async () => {
    await renderPlan(tuesdayTrip);

    await pressButton('Choose days, Ramen');
    await pressControl('checkbox', /^Wed 7 Apr/);
    await pressButton('Done');

    expect(getRowTitles(/11:00–22:00/)).toEqual(['Ramen', 'Sushi', 'Ramen']);
  });

  it('keeps the other visit when one of two is removed', async () => {
    const app = await renderPlan(
      buildTrip([ramen], { visits: [{ placeId: 'ramen', date: MONDAY }] }),
    );
    await pressButton('Choose days, Ramen');
    await pressControl('checkbox', /^Tue 6 Apr/);

    await pressControl('checkbox', /^Mon 5 Apr/);

    expect(getVisits(app)).toEqual([{ placeId: 'ramen', date: TUESDAY }]);
  });
});

describe('a visit on a closed day', () => {
  const visits = [{ placeId: 'ramen', date: MONDAY }];

  it('moves to the nearest open day with one press', async () => {
    const app = await renderPlan(buildTrip([ramen], { visits }));

    await pressButton('Move to Tue 6 Apr');

    expect(getVisits(app)).toEqual([{ placeId: 'ramen', date: TUESDAY }]);
  });

  it('says so when the trip has no open day', async () => {
    await renderPlan(buildTrip([ramen], { visits, endDate: MONDAY }));

    expect(screen.getByText(/no open day left/)).toBeVisible();
  });

  it('is flagged for a holiday that the suggestions report', async () => {
    const currentPeriods = { startDate: MONDAY, periods: [], specialDates: [TUESDAY] };

    await renderPlan(tuesdayTrip, { places: [{ ...ramen, currentPeriods }] });

    expect(screen.getByRole('button', { name: 'Ramen, Closed · Holiday hours' })).toBeVisible();
  });

  it('is not flagged once its day is over', async () => {
    await renderPlan(buildTrip([ramen], { visits }), { now: '2027-04-06T12:00+09:00' });

    expect(screen.getByRole('button', { name: 'Ramen, Closed' })).toBeVisible();
    expect(screen.queryByText(/^Closed on this day/)).toBeNull();
  });

  it('names a temporary closure', async () => {
    await renderPlan(tuesdayTrip, { places: [{ ...ramen, businessStatus: 'temporarilyClosed' }] });

    expect(screen.getByRole('button', { name: 'Ramen, Temporarily closed' })).toBeVisible();
  });

  it('is flagged offline on the free tier', async () => {
    await renderApp({
      url: '/trip/trip-1',
      trips: [buildTrip([ramen], { visits })],
      isOffline: true,
    });

    expect(screen.getByText('Closed on this day')).toBeVisible();
  });
});

it('shows placeholders and requests nothing for 12 visits without photos', async () => {
  const places = buildPlaces(12).map((place) => ({
    ...place,
    ...offsetNorth(0, TOKYO),
    photoRefs: [],
  }));
  const visits = places.map(({ id }) => ({ placeId: id, date: MONDAY }));

  await renderPlan(buildTrip(places, { visits }), { places });

  expect(countPhotoPlaceholders()).toBe(12);
  expect(getPhotoUris()).toEqual([]);
  expect(screen.queryByText(/Couldn't|Unlock/)).toBeNull();
});

it('gives consecutive empty days of a long trip one heading', async () => {
  await renderPlan({ ...tuesdayTrip, endDate: '2027-04-30' });

  expect(screen.getByRole('heading', { name: '7 Apr – 30 Apr' })).toBeVisible();
});

it('mounts only the visible rows of a 90-day trip with 200 places', async () => {
  const places = buildPlaces(200);
  const visits = places.map(({ id }, index) => ({
    placeId: id,
    date: addDays(MONDAY, index % 90),
  }));

  await renderPlan(buildTrip(places, { visits, endDate: addDays(MONDAY, 89) }));

  expect(getRowTitles(/^Place/)).toContain('Place 1');
  expect(getRowTitles(/^Place/).length).toBeLessThan(20);
});

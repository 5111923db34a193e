import { screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressControl,
  returnToForeground,
} from '../../../../test/actions';
import {
  buildDailyPeriods,
  buildPlace,
  buildPlaces,
  offsetNorth,
} from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { getPhotoUris, getRowTitles } from '../../../../test/queries';
import { renderApp } from '../../../../test/renderApp';

const RESULT_ROW = /~\d+ min/;
const cafe = buildPlace({
  id: 'cafe',
  name: 'Near Café',
  rating: 4.1,
  ...offsetNorth(180),
  regularPeriods: buildDailyPeriods('08:00', '22:00'),
});
const bar = buildPlace({
  id: 'bar',
  name: 'Far Bar',
  categories: ['bar'],
  rating: 4.8,
  ...offsetNorth(750),
});
const places = [bar, cafe];

describe('rows', () => {
  it('reads a row as one sentence', async () => {
    await renderApp({ places });

    expect(screen.getByRole('button', { name: /^Near Café/ })).toHaveAccessibleName(
      'Near Café, Coffee shop, rated 4.1 from 862 reviews, 180 m · ~2 min, Open now, Closes 22:00',
    );
  });

  it('sorts by distance by default', async () => {
    await renderApp({ places });

    expect(getRowTitles(RESULT_ROW)).toEqual(['Near Café', 'Far Bar']);
  });

  it('sorts by rating on request', async () => {
    await renderApp({ places });

    await pressButton(/^Sorted by distance/);

    expect(getRowTitles(RESULT_ROW)).toEqual(['Far Bar', 'Near Café']);
  });

  it('announces the number of results', async () => {
    const { services } = await renderApp({ places });

    expect(services.screenReader.announceMessage).toHaveBeenCalledWith('2 places');
  });

  it('updates a badge when the place closes', async () => {
    await renderApp({ places: [cafe], now: '2027-02-08T21:59Z' });

    await advanceTime(60_000);

    expect(screen.getByText('Closed')).toBeVisible();
  });

  it('updates a badge on return to the foreground', async () => {
    await renderApp({ places: [cafe] });

    jest.setSystemTime(new Date('2027-02-08T23:00Z'));
    await returnToForeground();

    expect(screen.getByText('Closed')).toBeVisible();
  });

  it('warns that a place closes before arrival', async () => {
    await renderApp({ places: [cafe], now: '2027-02-08T21:59Z' });

    expect(screen.getByText('Closes before you arrive')).toBeVisible();
  });

  it('gives no arrival warning from a simulated location', async () => {
    await renderApp({
      places: [cafe],
      now: '2027-02-08T21:59Z',
      settings: { simulatedLocation: { name: null, ...offsetNorth(0) } },
    });

    expect(screen.getByRole('button', { name: /^Near Café/ })).not.toHaveTextContent(/arrive/);
  });
});

describe('filters', () => {
  it('keeps only the selected category', async () => {
    await renderApp({ places });

    await pressControl('radio', 'Bars');

    expect(getRowTitles(RESULT_ROW)).toEqual(['Far Bar']);
  });

  it('marks exactly one category as selected', async () => {
    await renderApp({ places });

    await pressControl('radio', 'Cafés');

    expect(
      within(screen.getByLabelText('Category')).getByRole('radio', { checked: true }),
    ).toHaveAccessibleName('Cafés');
  });

  it('says how many places with unknown hours Open now hides', async () => {
    await renderApp({ places });

    await pressControl('checkbox', 'Open now');

    expect(screen.getByText('1 place with unknown hours is hidden')).toBeVisible();
  });
});

describe('map', () => {
  it('opens a place from its pin', async () => {
    const app = await renderApp({ places });
    await pressControl('radio', 'Map');

    await pressButton('Near Café, Open');

    expect(app.getPathname()).toBe('/place/cafe');
  });

  it('shows a message in a build without a map', async () => {
    await renderApp({ services: { ...createFakeServices({ places }), MapView: null } });

    await pressControl('radio', 'Map');

    expect(screen.getByText('Map unavailable')).toBeVisible();
  });
});

describe('requests', () => {
  it('makes none for the chips, Open now, sort or the map', async () => {
    const { services } = await renderApp({ places });

    await pressControl('radio', 'Cafés');
    await pressControl('checkbox', 'Open now');
    await pressButton(/^Sorted by distance/);
    await pressControl('radio', 'Map');

    expect(services.placesApi.searchPlaces).toHaveBeenCalledTimes(1);
  });

  it.each([
    [0, 1],
    [90, 1],
    [110, 2],
  ])('after moving %d m and refocusing, has made %d', async (distanceM, expectedRequestCount) => {
    const { services } = await renderApp({ places });

    services.location.state.position = offsetNorth(distanceM);
    await returnToForeground();

    expect(services.placesApi.searchPlaces).toHaveBeenCalledTimes(expectedRequestCount);
  });

  it.each([
    ['walk', { radiusM: 833, rankBy: 'distance' }],
    ['drive', { radiusM: 5000, rankBy: 'popularity' }],
  ] as const)('searches the ten-minute radius for %s', async (travelMode, expectedRequest) => {
    const { services } = await renderApp({ settings: { travelMode } });

    expect(services.placesApi.searchPlaces).toHaveBeenCalledWith(
      expect.objectContaining(expectedRequest),
    );
  });

  it('loads photos only for rows near the viewport', async () => {
    await renderApp({
      places: buildPlaces(80).map((place) => ({ ...place, photoRefs: [place.id] })),
    });

    expect(getPhotoUris()).toContain('https://api.example/place-1');
    expect(getPhotoUris().length).toBeLessThan(20);
  });
});

import { screen } from '@testing-library/react-native';
import { pressButton } from '../../test/actions';
import { buildCollection, buildPlaces, buildSavedPlaces, buildTrip } from '../../test/factories';
import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { renderApp, type RenderedApp } from '../../test/renderApp';
import { createStores } from './createStores';

const KEY = 'hereabouts.savedPlaces';
const TRUNCATED_JSON = '{"state":{"savedPlaces":[{"id":"sav';

it('opens 14 saves, 2 collections and 1 trip unchanged on the free tier', async () => {
  const places = buildPlaces(14);
  const savedPlaces = buildSavedPlaces(places);
  const collections = [
    buildCollection(places.toReversed()),
    buildCollection([], { id: 'collection-2' }),
  ];
  const trips = [buildTrip(places)];
  const app = await renderApp({ url: '/saved', savedPlaces, collections, trips });

  const { stores } = await app.restartApp('/saved');

  expect(stores.savedPlaces.getState()).toEqual({ savedPlaces });
  expect(stores.collections.getState()).toEqual({ collections });
  expect(stores.trips.getState()).toEqual({ trips });
});

it('refuses a write before hydration', async () => {
  const storage = createFakeStorage();

  await expect(createStores(storage).savedPlaces.setState({ savedPlaces: [] })).rejects.toThrow(
    'before hydration',
  );
  expect(storage.setItem).not.toHaveBeenCalled();
});

describe('when the write of a ninth save fails', () => {
  let app: RenderedApp;

  beforeEach(async () => {
    const places = buildPlaces(9);
    app = await renderApp({ places, savedPlaces: buildSavedPlaces(places.slice(1)) });
    app.services.storage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
    await pressButton('Save Place 1');
  });

  it('shows the failure', () => {
    expect(screen.getByText(/^Your last change couldn't be saved/)).toBeVisible();
  });

  it('keeps the first eight after a restart', async () => {
    await app.restartApp('/saved');

    expect(screen.getByText('8/10')).toBeVisible();
  });

  it('stores all nine on Retry', async () => {
    await pressButton('Retry');
    await app.restartApp('/saved');

    expect(screen.getByText('9/10')).toBeVisible();
  });
});

describe('an unusable stored value', () => {
  it.each([
    ['truncated JSON', TRUNCATED_JSON],
    ['an empty string', ''],
    ['a field of the wrong type', '{"version":1,"state":{"savedPlaces":7}}'],
    ['a later version', '{"version":2,"state":{"savedPlaces":[]}}'],
  ])('is moved to a backup key: %s', async (_description, storedValue) => {
    jest.useFakeTimers({ now: 1000 });
    const storage = createFakeStorage();
    storage.values.set(KEY, storedValue);

    await createStores(storage).hydrateAll();

    expect([...storage.values]).toEqual([[`${KEY}.backup.1000`, storedValue]]);
  });

  it('stays under its key when the backup cannot be written', async () => {
    const storage = createFakeStorage();
    storage.values.set(KEY, TRUNCATED_JSON);
    storage.setItem.mockRejectedValue(new Error('The disk is full'));

    await expect(createStores(storage).hydrateAll()).rejects.toThrow(KEY);
    expect(storage.values.get(KEY)).toBe(TRUNCATED_JSON);
  });

  it('is reported to the user', async () => {
    const app = await renderApp();
    app.services.storage.values.set(KEY, TRUNCATED_JSON);

    await app.restartApp('/saved');

    expect(screen.getByText(/^Some of your data couldn't be read/)).toBeVisible();
  });
});

it('recovers through the error screen from storage that cannot be read', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await renderApp({ savedPlaces: buildSavedPlaces(buildPlaces(3)) });
  const { getItem } = app.services.storage;
  const readValue = getItem.getMockImplementation();
  getItem.mockRejectedValue(new Error('The database is locked'));
  const { stores } = await app.restartApp('/saved');

  getItem.mockImplementation(readValue);
  await pressButton('Retry');

  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(stores.savedPlaces.getState().savedPlaces).toHaveLength(3);
});

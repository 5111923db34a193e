import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, submitText } from '../../../../test/actions';
import { buildCollection, buildPlaces, buildSavedPlaces } from '../../../../test/factories';
import { getOpenedUrls, getRowTitles } from '../../../../test/queries';
import { renderApp, type RenderedApp } from '../../../../test/renderApp';
import { renderPlace } from '../../../../test/renderPlace';

async function openCollection({ placeCount = 3, isPremium = true } = {}): Promise<RenderedApp> {
  const places = buildPlaces(placeCount);
  const app = await renderApp({
    url: '/saved',
    isPremium,
    savedPlaces: buildSavedPlaces(places),
    collections: [buildCollection(places, { name: 'Favourites' })],
  });
  await pressButton(/^Favourites/);
  return app;
}

describe('from Place details', () => {
  it('saves a place that is added to a collection', async () => {
    const app = await renderPlace(
      { name: 'Place 1' },
      { isPremium: true, collections: [buildCollection([], { name: 'Favourites' })] },
    );

    await pressButton('Add to collection');
    await pressControl('checkbox', 'Favourites');
    await app.restartApp('/collection/collection-1');

    expect(getRowTitles(/^Place/)).toEqual(['Place 1']);
  });

  it('creates a collection that holds the place', async () => {
    const { stores } = await renderPlace({ id: 'cafe' }, { isPremium: true });

    await pressButton('Add to collection');
    await pressButton('New collection');
    await submitText('Name', '  Brunch ');

    expect(stores.collections.getState().collections).toMatchObject([
      { name: 'Brunch', placeIds: ['cafe'] },
    ]);
  });
});

describe('editing', () => {
  it.each([
    ['   ', 'Enter a name'],
    ['a'.repeat(41), 'Use 40 characters or fewer'],
  ])('refuses the name %p', async (name, expectedError) => {
    const { stores } = await renderApp({ url: '/collection/new', isPremium: true });

    await submitText('Name', name);

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(stores.collections.getState().collections).toEqual([]);
  });

  it('renames to 40 characters after trimming', async () => {
    await openCollection();

    await pressButton('Collection options');
    await pressButton('Rename');
    await submitText('Name', ` ${'a'.repeat(40)} `);

    expect(screen.getByRole('heading', { name: 'a'.repeat(40) })).toBeVisible();
  });

  it('reorders places', async () => {
    await openCollection();

    await pressButton('Move Place 1 down');

    expect(getRowTitles(/^Place/)).toEqual(['Place 2', 'Place 1', 'Place 3']);
  });

  it('removes a place', async () => {
    await openCollection();

    await pressButton('Remove Place 2 from this collection');

    expect(getRowTitles(/^Place/)).toEqual(['Place 1', 'Place 3']);
  });

  it('deletes the collection and keeps its places saved', async () => {
    await openCollection();

    await pressButton('Collection options');
    await pressButton('Delete collection');
    await pressButton('Delete');

    expect(getRowTitles(/^(Place|Favourites)/)).toEqual(['Place 1', 'Place 2', 'Place 3']);
  });

  it.each([/^Move Place 1 down/, /^Remove Place 1/, /^Route/])(
    '%s opens the Paywall after a lapse',
    async (action) => {
      const app = await openCollection({ isPremium: false });

      await pressButton(action);

      expect(app.getPathname()).toBe('/paywall');
    },
  );
});

describe('Route', () => {
  it.each([2, 10])('opens all %d stops in order', async (placeCount) => {
    await openCollection({ placeCount });

    await pressButton(/^Route/);

    const { searchParams } = new URL(getOpenedUrls().join());
    const stopIds = [
      searchParams.get('waypoint_place_ids'),
      searchParams.get('destination_place_id'),
    ]
      .join('|')
      .split('|');
    expect(stopIds).toEqual(buildPlaces(placeCount).map(({ id }) => id));
  });

  it.each([
    [1, 'A route needs at least 2 places.'],
    [11, 'A route can have up to 10 places, and this one has 11.'],
  ])('says why it cannot open %d stops', async (placeCount, expectedMessage) => {
    await openCollection({ placeCount });

    await pressButton(/^Route/);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(getOpenedUrls()).toEqual([]);
  });
});

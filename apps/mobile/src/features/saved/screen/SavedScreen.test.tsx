import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  flushPendingWork,
  pressButton,
  pressTab,
  swipeRow,
} from '../../../../test/actions';
import { buildCollection, buildPlaces, buildSavedPlaces } from '../../../../test/factories';
import { getRowTitles } from '../../../../test/queries';
import { renderApp } from '../../../../test/renderApp';
import { renderPlace } from '../../../../test/renderPlace';

const places = buildPlaces(3);
const options = { url: '/saved', savedPlaces: buildSavedPlaces(places) };

it('lists a place saved from Place details after a restart', async () => {
  const app = await renderPlace({ name: 'Place 1' });

  await pressButton('Save');
  await app.restartApp('/saved');

  expect(getRowTitles(/^Place/)).toEqual(['Place 1']);
});

it('mounts only the visible rows of 1,000 saved places', async () => {
  await renderApp({ url: '/saved', savedPlaces: buildSavedPlaces(buildPlaces(1000)) });

  expect(getRowTitles(/^Place/)).toContain('Place 1');
  expect(getRowTitles(/^Place/).length).toBeLessThan(20);
});

describe('undo', () => {
  it('gives each of two quick removals its own 5 s', async () => {
    await renderApp(options);
    await swipeRow(/^Place 1/);
    await advanceTime(3000);
    await swipeRow(/^Place 2/);

    await advanceTime(3000);
    await pressButton('Undo');

    expect(getRowTitles(/^Place/)).toEqual(['Place 2', 'Place 3']);
  });

  it('is still offered after a restart within 5 s', async () => {
    const app = await renderApp(options);
    await swipeRow(/^Place 2/);

    await app.restartApp('/saved');
    await pressButton('Undo');

    expect(getRowTitles(/^Place/)).toEqual(['Place 1', 'Place 2', 'Place 3']);
  });

  it('is not offered after a later restart', async () => {
    const app = await renderApp(options);
    await swipeRow(/^Place 2/);

    jest.setSystemTime(Date.now() + 5000);
    const { stores } = await app.restartApp('/saved');

    expect(stores.savedPlaces.getState().savedPlaces).toHaveLength(2);
  });

  it('announces the removal by name', async () => {
    const { services } = await renderApp(options);

    await swipeRow(/^Place 2/);

    expect(services.screenReader.announceMessage).toHaveBeenCalledWith('Removed Place 2');
  });

  it('stays available with a screen reader on', async () => {
    const { services } = await renderApp(options);
    services.screenReader.isEnabled.mockResolvedValue(true);

    fireEvent(screen.getByRole('button', { name: /^Place 2/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });
    await flushPendingWork();
    await advanceTime(20_000);
    await pressButton('Undo');

    expect(getRowTitles(/^Place/)).toEqual(['Place 1', 'Place 2', 'Place 3']);
  });

  it.each([
    [4000, ['place-1', 'place-2', 'place-3']],
    [6000, ['place-1', 'place-3']],
  ])('%d ms after a removal, the collection holds %j', async (elapsedMs, expectedPlaceIds) => {
    const { stores } = await renderApp({ ...options, collections: [buildCollection(places)] });

    await swipeRow(/^Place 2/);
    await advanceTime(elapsedMs);

    expect(stores.collections.getState().collections).toMatchObject([
      { placeIds: expectedPlaceIds },
    ]);
  });
});

describe('the free limit', () => {
  it('makes a pending removal final when another place takes its slot', async () => {
    const elevenPlaces = buildPlaces(11);
    await renderApp({ places: elevenPlaces, savedPlaces: buildSavedPlaces(elevenPlaces.slice(1)) });

    await pressButton('Remove Place 2 from Saved');
    await pressButton('Save Place 1');
    await pressTab('Saved');

    expect(screen.getByText('10/10')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('keeps 14 saves after a lapse and blocks the next one', async () => {
    const fifteenPlaces = buildPlaces(15);
    await renderApp({
      places: fifteenPlaces,
      savedPlaces: buildSavedPlaces(fifteenPlaces.slice(1)),
    });

    await pressButton('Save Place 1');
    await pressButton('Close');
    await pressTab('Saved');

    expect(screen.getByText('14/10')).toBeVisible();
  });
});

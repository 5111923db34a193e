import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressTab, swipeRow } from '../actions';
import { buildPhotoRefs, buildPlaces, buildReview, buildSavedPlaces } from '../factories';
import { getPhotoUris, getRowTitles } from '../queries';
import { renderApp } from '../renderApp';

it('starts with an empty Saved tab at 0/10', async () => {
  await renderApp({ settings: { hasCompletedOnboarding: false } });

  await pressButton('Continue');
  await pressTab('Saved');

  expect(screen.getByText('No saved places yet')).toBeVisible();
  expect(screen.getByText('0/10')).toBeVisible();
});

it('opens the Paywall instead of making an 11th save on the free tier', async () => {
  const places = buildPlaces(11);
  const app = await renderApp({ places, savedPlaces: buildSavedPlaces(places.slice(1)) });

  await pressButton('Save Place 1');

  expect(app.getPathname()).toBe('/paywall');
  expect(app.stores.savedPlaces.getState().savedPlaces).toHaveLength(10);
});

it('restores a swiped place when Undo is pressed within 5 s', async () => {
  await renderApp({ url: '/saved', savedPlaces: buildSavedPlaces(buildPlaces(3)) });

  await swipeRow(/^Place 2/);
  await advanceTime(4500);
  await pressButton('Undo');
  await advanceTime(6000);

  expect(getRowTitles(/^Place/)).toEqual(['Place 1', 'Place 2', 'Place 3']);
});

it('purges a swiped place after 5 s without Undo', async () => {
  const { stores } = await renderApp({
    url: '/saved',
    savedPlaces: buildSavedPlaces(buildPlaces(3)),
  });

  await swipeRow(/^Place 2/);
  await advanceTime(6000);

  expect(getRowTitles(/^Place/)).toEqual(['Place 1', 'Place 3']);
  expect(stores.savedPlaces.getState().savedPlaces).toHaveLength(2);
});

it('shows cached details and photos under a banner after an offline restart on premium', async () => {
  const places = buildPlaces(2).map((place) => ({
    ...place,
    address: 'Rua Augusta 1',
    photoRefs: buildPhotoRefs(2),
  }));
  const app = await renderApp({
    places,
    reviews: [buildReview({ text: 'Warm pastries.' })],
    isPremium: true,
  });
  await pressButton('Save Place 1');
  await pressButton('Save Place 2');

  await app.setOffline(true);
  await app.restartApp('/saved');
  await pressButton(/^Place 1/);

  expect(screen.getByText(/^You're offline/)).toBeVisible();
  expect(screen.getByText('Rua Augusta 1')).toBeVisible();
  expect(screen.getByText('Warm pastries.')).toBeVisible();
  expect(getPhotoUris()).toContainEqual(expect.stringMatching(/^file:.*place-1.*1\.jpg$/));
});

import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../../test/actions';
import {
  buildPlaces,
  buildSavedPlaces,
  buildTokyoPlace,
  buildTrip,
} from '../../../../../test/factories';
import { renderApp } from '../../../../../test/renderApp';

const options = {
  url: '/trip/trip-1',
  trips: [buildTrip()],
  places: [buildTokyoPlace({ categories: ['cafe'] })],
  savedPlaces: buildSavedPlaces(buildPlaces(2)),
};

it('gives the reason for a recommendation at no extra request', async () => {
  const { services } = await renderApp({ ...options, isPremium: true });

  await pressControl('radio', 'For you');

  expect(screen.getByText('Because you saved 2 cafés')).toBeVisible();
  expect(services.placesApi.searchPlaces).toHaveBeenCalledTimes(1);
});

it('says what to do when nothing is saved', async () => {
  await renderApp({ ...options, isPremium: true, savedPlaces: [] });

  await pressControl('radio', 'For you');

  expect(screen.getByText('Save a few places first')).toBeVisible();
});

it('leads to the Paywall on the free tier', async () => {
  await renderApp(options);
  await pressControl('radio', 'For you');

  await pressButton('Get Premium');

  expect(screen.getByText('Recommendations are part of Premium.')).toBeVisible();
});

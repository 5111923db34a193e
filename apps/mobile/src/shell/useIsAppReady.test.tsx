import { AppState } from 'react-native';
import { setAppState } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

beforeEach(() => {
  AppState.currentState = 'background';
});

it('makes no request and tracks no event on a background launch', async () => {
  const { services } = await renderApp();

  expect(services.placesApi.searchPlaces).not.toHaveBeenCalled();
  expect(services.analytics.trackEvent).not.toHaveBeenCalled();
});

it('starts when a background launch comes to the foreground', async () => {
  const { services } = await renderApp();

  await setAppState('active');

  expect(services.placesApi.searchPlaces).toHaveBeenCalledTimes(1);
});

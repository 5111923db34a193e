import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  pullToRefresh,
  returnToForeground,
} from '../../../../test/actions';
import { buildPlace, buildSavedPlaces, offsetNorth } from '../../../../test/factories';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { renderApp } from '../../../../test/renderApp';
import { PlacesApiError } from '../../../services/interfaces/PlacesApi';

const places = [buildPlace({ name: 'Café Amêndoa' })];

describe('without a position', () => {
  it.each([
    [{ foregroundPermission: 'denied' }, 'Choose where to look'],
    [{ hasServicesEnabled: false }, 'Location is turned off'],
    [{ position: null }, "Couldn't find your location"],
  ])('names the cause of %j and offers Set location', async (locationState, expectedTitle) => {
    const services = createFakeServices({ places });
    Object.assign(services.location.state, locationState);

    await renderApp({ services });

    expect(screen.getByText(expectedTitle)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Set location' })).toBeVisible();
  });

  it('searches once the permission is granted in the system settings', async () => {
    const services = createFakeServices({ places });
    services.location.state.foregroundPermission = 'denied';
    await renderApp({ services });

    services.location.state.foregroundPermission = 'precise';
    await returnToForeground();

    expect(screen.getByText('Café Amêndoa')).toBeVisible();
  });

  it('warns about an approximate position', async () => {
    const services = createFakeServices({ places });
    services.location.state.foregroundPermission = 'approximate';

    await renderApp({ services });

    expect(screen.getByText(/^Precise location is off/)).toBeVisible();
  });
});

describe('without results', () => {
  it('says that nothing is within 10 minutes', async () => {
    await renderApp({ places: [] });

    expect(screen.getByText('Nothing within 10 minutes')).toBeVisible();
  });

  it('widens one search to the cap without changing the setting', async () => {
    const { stores } = await renderApp({
      places: [buildPlace({ name: 'Far Café', ...offsetNorth(3000) })],
    });

    await pressButton('Search within 5 km');

    expect(screen.getByText('Far Café')).toBeVisible();
    expect(stores.settings.getState().radiusKm).toBeNull();
  });

  it('names the radius and offers no widening at the cap', async () => {
    await renderApp({ places: [], settings: { radiusKm: 5 } });

    expect(screen.getByText('Nothing within 5 km')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Search within/ })).toBeNull();
  });

  it('names the filter that hides every place', async () => {
    await renderApp({ places });

    await pressControl('radio', 'Hotels');

    expect(screen.getByText('No hotels nearby')).toBeVisible();
  });
});

describe('when the request fails', () => {
  it.each([
    ['failed', "Couldn't load places"],
    ['unavailable', 'Service unavailable'],
  ] as const)('shows the message for %s', async (errorKind, expectedTitle) => {
    const services = createFakeServices();
    services.placesApi.searchPlaces.mockRejectedValue(new PlacesApiError(errorKind));

    await renderApp({ services });

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  it('loads the places on Retry', async () => {
    const services = createFakeServices({ places });
    services.placesApi.searchPlaces.mockRejectedValueOnce(new PlacesApiError('failed'));
    await renderApp({ services });

    await pressButton('Retry');

    expect(screen.getByText('Café Amêndoa')).toBeVisible();
  });

  it('keeps the cached results under the error after a refresh', async () => {
    const { services } = await renderApp({ places });
    services.placesApi.searchPlaces.mockRejectedValue(new PlacesApiError('failed'));

    await pullToRefresh();

    expect(screen.getByText("Couldn't load places")).toBeVisible();
    expect(screen.getByText('Café Amêndoa')).toBeVisible();
  });

  it('does not keep the results of another location', async () => {
    const { services } = await renderApp({ places });
    services.placesApi.searchPlaces.mockRejectedValue(new PlacesApiError('failed'));

    services.location.state.position = offsetNorth(5000);
    await returnToForeground();

    expect(screen.queryByText('Café Amêndoa')).toBeNull();
  });
});

describe('offline', () => {
  it('shows only the names of saved places under a banner on the free tier', async () => {
    await renderApp({ isOffline: true, savedPlaces: buildSavedPlaces(places) });

    expect(screen.getByText(/^You're offline/)).toBeVisible();
    expect(screen.getByRole('button', { name: /^Café/ })).toHaveAccessibleName('Café Amêndoa');
  });

  it('searches when the connection returns', async () => {
    const app = await renderApp({ isOffline: true, places });

    await app.setOffline(false);

    expect(screen.getByText('Café Amêndoa')).toBeVisible();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, enterText, pressButton } from '../../../../test/actions';
import { buildTokyoPlace, TOKYO } from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';

it('searches around a point tapped on the map', async () => {
  await renderApp({ url: '/set-location', places: [buildTokyoPlace({ name: 'Menya Aozora' })] });

  fireEvent(screen.getByLabelText('Map'), 'mapPress', { lat: TOKYO.lat, lng: TOKYO.lng });
  await pressButton('Show places here');

  expect(screen.getByText('Pinned location')).toBeVisible();
  expect(screen.getByText('Menya Aozora')).toBeVisible();
});

it('clears the simulated location with Use my location', async () => {
  await renderApp({ url: '/set-location', settings: { simulatedLocation: TOKYO } });

  await pressButton('Use my location');

  expect(screen.getByText('Current location')).toBeVisible();
});

it('sends one request for text typed without a pause', async () => {
  const { services } = await renderApp({ url: '/set-location' });

  await enterText('City or address', 'To');
  await enterText('City or address', ' Tokyo ');
  await advanceTime(400);

  expect(services.placesApi.geocodeText.mock.calls).toEqual([[{ query: 'Tokyo', language: 'en' }]]);
});

it('names the query when nothing is found', async () => {
  await renderApp({ url: '/set-location', destinations: [] });

  await enterText('City or address', 'Atlantis');
  await advanceTime(400);

  expect(screen.getByText(/^Nothing found for “Atlantis”/)).toBeVisible();
});

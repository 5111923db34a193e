import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { pressButton } from '../actions';
import { buildPhotoRefs, buildPlace, buildTrip } from '../factories';
import { getOpenedUrls } from '../queries';
import { renderApp } from '../renderApp';

function pressHardwareBack(): void {
  act(() => {
    DeviceEventEmitter.emit('hardwareBackPress');
  });
}

it("hands the destination and travel mode to the platform's maps app", async () => {
  const expectedUrl = Platform.select({
    ios: 'https://maps.apple.com/?daddr=38.710700%2C-9.136500&dirflg=d',
    android:
      'https://www.google.com/maps/dir/?api=1&destination=38.710700%2C-9.136500&travelmode=driving&destination_place_id=place-1',
  });
  await renderApp({
    url: '/place/place-1',
    places: [buildPlace({ lat: 38.7107, lng: -9.1365 })],
    settings: { travelMode: 'drive', simulatedLocation: { name: null, lat: 1, lng: 2 } },
  });

  await pressButton('Navigate');

  expect(getOpenedUrls()).toEqual([expectedUrl]);
});

if (Platform.OS === 'android') {
  describe('the hardware back button', () => {
    it('closes the gallery', async () => {
      const app = await renderApp({
        url: '/place/place-1',
        places: [buildPlace({ photoRefs: buildPhotoRefs(2) })],
      });
      await pressButton('Open photo 1 of 2');

      pressHardwareBack();

      expect(app.getPathname()).toBe('/place/place-1');
    });

    it('closes a sheet without leaving the screen', async () => {
      const app = await renderApp({ url: '/trips', trips: [buildTrip()] });
      await pressButton(/^Tokyo/);
      await pressButton('Trip options');

      pressHardwareBack();

      expect(screen.queryByText('Edit dates')).toBeNull();
      expect(app.getPathname()).toBe('/trip/trip-1');
    });
  });
}

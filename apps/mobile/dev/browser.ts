import AsyncStorage from '@react-native-async-storage/async-storage';
import { startApp } from '../src/startApp';
import { createFakeGeofencer } from '../test/fakes/createFakeGeofencer';
import { createFakeLocation } from '../test/fakes/createFakeLocation';
import { createFakeNetwork } from '../test/fakes/createFakeNetwork';
import { createFakeNotifier } from '../test/fakes/createFakeNotifier';
import { addPreviewStyles } from './addPreviewStyles';
import { createDevServices } from './createDevServices';
import { emulateFontScale } from './emulateFontScale';
import { createFakeBrowserContacts } from './fakes/createFakeBrowserContacts';
import { createFakeBrowserFiles } from './fakes/createFakeBrowserFiles';
import { createFakeBrowserSharing } from './fakes/createFakeBrowserSharing';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { FakeMapView } from './fakes/FakeMapView';

const FONT_SCALE_KEY = 'dev.fontScale';

const devServices = createDevServices(window.location.hostname, AsyncStorage);
const { billing } = devServices;
const geofencer = createFakeGeofencer();
const location = createFakeLocation();
const network = createFakeNetwork();
const notifier = createFakeNotifier();

window.addEventListener('offline', () => network.setOffline(true));
window.addEventListener('online', () => network.setOffline(false));

addPreviewStyles();
emulateFontScale(Number(sessionStorage.getItem(FONT_SCALE_KEY) ?? 1));

startApp({
  ...devServices,
  geofencer,
  location,
  network,
  notifier,
  contacts: createFakeBrowserContacts(),
  files: createFakeBrowserFiles(),
  sharing: createFakeBrowserSharing(),
  storage: AsyncStorage,
  screenReader: { isEnabled: () => Promise.resolve(false), announceMessage: console.debug },
  MapView: FakeMapView,
  DateTimePicker: FakeDateTimePicker,
});

Object.assign(window, {
  devCommands: {
    cancelSubscription: billing.cancelSubscription,
    expireSubscription: billing.expireSubscription,
    setNextPurchaseOutcome: billing.setNextPurchaseOutcome,
    moveDevice(lat: number, lng: number) {
      location.state.position = { lat, lng };
      // The app reads the position again when it returns to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    setFontScale(fontScale: number) {
      sessionStorage.setItem(FONT_SCALE_KEY, String(fontScale));
      window.location.reload();
    },
    async enterGeofence(placeId: string) {
      await geofencer.emitEnter(placeId);
      return notifier.notifications;
    },
  },
});

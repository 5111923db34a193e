import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { createNativeServices } from '../src/services/native/createNativeServices';
import { startApp } from '../src/startApp';
import { createDevServices } from './createDevServices';
import { SAMPLE_LOCATION } from './sampleData';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const nativeServices = createNativeServices();
const devServices = createDevServices(hostname, nativeServices.storage);
const { billing } = devServices;
const stores = startApp({ ...nativeServices, ...devServices });

void registerDevMenuItems([
  {
    name: `Simulate ${SAMPLE_LOCATION.name}`,
    callback: () => stores.settings.setState({ simulatedLocation: SAMPLE_LOCATION }),
  },
  { name: 'Cancel the subscription', callback: () => void billing.cancelSubscription() },
  { name: 'Expire the subscription', callback: () => void billing.expireSubscription() },
  { name: 'Refuse the next purchase', callback: () => billing.setNextPurchaseOutcome('refused') },
]);

import '@expo/metro-runtime';
import { createApiServices } from './src/services/api/createApiServices';
import { createStoreBilling } from './src/services/native/billing/createStoreBilling';
import { createNativeServices } from './src/services/native/createNativeServices';
import { startApp } from './src/startApp';

const nativeServices = createNativeServices();

startApp({
  ...nativeServices,
  ...createApiServices(process.env.EXPO_PUBLIC_API_URL),
  billing: createStoreBilling(nativeServices.storage),
  legalUrls: {
    terms: process.env.EXPO_PUBLIC_TERMS_URL,
    privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
  },
});

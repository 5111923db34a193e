import { createApiServices } from '../src/services/api/createApiServices';
import type { AppServices } from '../src/services/AppServices';
import type { KeyValueStorage } from '../src/services/interfaces/KeyValueStorage';
import { createFakeBilling, type FakeBilling } from './fakes/createFakeBilling';
import { SAMPLE_LEGAL_URLS } from './sampleData';

const DEV_API_PORT = 3000;
const BILLING_DELAY_MS = 400;

interface DevServices extends Pick<AppServices, 'placesApi' | 'analytics' | 'legalUrls'> {
  billing: FakeBilling;
}

/** The services that are the same on a phone and in a browser. */
export function createDevServices(metroHostname: string, storage: KeyValueStorage): DevServices {
  return {
    ...createApiServices(`http://${metroHostname}:${DEV_API_PORT}`),
    billing: createFakeBilling(storage, BILLING_DELAY_MS),
    legalUrls: SAMPLE_LEGAL_URLS,
  };
}

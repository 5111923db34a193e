import { createFakeBilling, type FakeBilling } from '../../dev/fakes/createFakeBilling';
import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';
import { FakeMapView } from '../../dev/fakes/FakeMapView';
import { SAMPLE_LEGAL_URLS } from '../../dev/sampleData';
import type { AppServices } from '../../src/services/AppServices';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import { createFakeGeofencer, type FakeGeofencer } from './createFakeGeofencer';
import { createFakeLocation, type FakeLocation } from './createFakeLocation';
import { createFakeNetwork, type FakeNetwork } from './createFakeNetwork';
import { createFakeNotifier, type FakeNotifier } from './createFakeNotifier';
import { type ApiData, createFakePlacesApi } from './createFakePlacesApi';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';

export interface FakeServices extends AppServices {
  placesApi: jest.Mocked<AppServices['placesApi']>;
  analytics: jest.Mocked<AppServices['analytics']>;
  contacts: jest.Mocked<AppServices['contacts']>;
  sharing: jest.Mocked<AppServices['sharing']>;
  screenReader: jest.Mocked<AppServices['screenReader']>;
  billing: FakeBilling;
  files: FakeFiles;
  geofencer: FakeGeofencer;
  location: FakeLocation;
  network: FakeNetwork;
  notifier: FakeNotifier;
  storage: FakeStorage;
}

export function createFakeServices(apiData: ApiData = {}): FakeServices {
  const storage = createFakeStorage();
  const network = createFakeNetwork();
  return {
    placesApi: createFakePlacesApi(apiData, network),
    analytics: { trackEvent: jest.fn(), setEnabled: jest.fn(), flushEvents: jest.fn() },
    contacts: { pickContact: jest.fn(), openContactForm: jest.fn() },
    sharing: {
      canSendSms: jest.fn().mockResolvedValue(true),
      sendSms: jest.fn().mockResolvedValue('sent'),
      shareText: jest.fn().mockResolvedValue('sent'),
      shareJsonFile: jest.fn(),
    },
    screenReader: { isEnabled: jest.fn().mockResolvedValue(false), announceMessage: jest.fn() },
    billing: createFakeBilling(storage, 0),
    files: createFakeFiles(),
    geofencer: createFakeGeofencer(),
    location: createFakeLocation(),
    network,
    notifier: createFakeNotifier(),
    storage,
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    legalUrls: SAMPLE_LEGAL_URLS,
  };
}

import type { AppServices } from '../AppServices';
import { createContactsService } from './createContactsService';
import { createGeofencer } from './createGeofencer';
import { createLocationService } from './createLocationService';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotifier } from './createNotifier';
import { createScreenReader } from './createScreenReader';
import { createSharingService } from './createSharingService';
import { NativeDateTimePicker } from './date-time-picker/NativeDateTimePicker';
import { selectMapView } from './map/selectMapView';
import { createFileStorage } from './storage/createFileStorage';
import { createKeyValueStorage } from './storage/createKeyValueStorage';

type NativeServices = Omit<AppServices, 'placesApi' | 'analytics' | 'billing' | 'legalUrls'>;

/** Call once, at the entry point's module scope, because it defines the geofencing task. */
export function createNativeServices(): NativeServices {
  return {
    notifier: createNotifier(),
    geofencer: createGeofencer(),
    location: createLocationService(),
    network: createNetworkMonitor(),
    contacts: createContactsService(),
    sharing: createSharingService(),
    files: createFileStorage(),
    storage: createKeyValueStorage(),
    screenReader: createScreenReader(),
    MapView: selectMapView(),
    DateTimePicker: NativeDateTimePicker,
  };
}

import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { GeofenceListener, Geofencer, GeofenceRegion } from '../interfaces/Geofencer';
import type { Unsubscribe } from '../interfaces/Unsubscribe';

// Registrations persist under this name across app updates.
const TASK_NAME = 'geofencing';

interface NativeRegion extends Location.LocationRegion {
  identifier: string;
}

interface GeofencingEvent {
  eventType: Location.GeofencingEventType;
  region: NativeRegion;
}

function mapNativeRegion({ id, lat, lng, radiusM }: GeofenceRegion): NativeRegion {
  return { identifier: id, latitude: lat, longitude: lng, radius: radiusM };
}

function mapGeofenceRegion({
  identifier,
  latitude,
  longitude,
  radius,
}: NativeRegion): GeofenceRegion {
  return { id: identifier, lat: latitude, lng: longitude, radiusM: radius };
}

async function replaceRegions(regions: GeofenceRegion[]): Promise<void> {
  if (regions.length > 0) {
    await Location.startGeofencingAsync(TASK_NAME, regions.map(mapNativeRegion));
  } else if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
    // On Android, stopGeofencingAsync throws once the background permission is revoked.
    await TaskManager.unregisterTaskAsync(TASK_NAME);
  }
}

function addListener(listeners: Set<GeofenceListener>, listener: GeofenceListener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function notifyListeners(
  listeners: Set<GeofenceListener>,
  region: GeofenceRegion,
): Promise<void> {
  // The OS can suspend the app when the task ends, so one rejection must not end it early.
  const results = await Promise.allSettled([...listeners].map((listener) => listener(region)));
  const rejection = results.find((result) => result.status === 'rejected');
  if (rejection) {
    throw rejection.reason;
  }
}

/**
 * Call at module scope and subscribe synchronously: a background launch renders no component, and
 * expo-task-manager unregisters a task that is undefined when its event arrives.
 */
export function createGeofencer(): Geofencer {
  const enterListeners = new Set<GeofenceListener>();
  const exitListeners = new Set<GeofenceListener>();
  const registrationMutex = new Mutex();

  TaskManager.defineTask<GeofencingEvent>(TASK_NAME, async ({ data, error }) => {
    if (error) {
      throw new Error(`Geofencing failed with code ${error.code}: ${error.message}`);
    }
    const isEnter = data.eventType === Location.GeofencingEventType.Enter;
    await notifyListeners(isEnter ? enterListeners : exitListeners, mapGeofenceRegion(data.region));
  });

  return {
    registerRegions: (regions) => registrationMutex.runExclusive(() => replaceRegions(regions)),
    onEnter: (listener) => addListener(enterListeners, listener),
    onExit: (listener) => addListener(exitListeners, listener),
  };
}

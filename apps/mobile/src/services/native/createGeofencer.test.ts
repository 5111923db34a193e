import { GeofencingEventType, startGeofencingAsync } from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { createGeofencer } from './createGeofencer';

jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } = jest.mocked(TaskManager);
const REGION = { id: 'place-1', lat: 38.7, lng: -9.1, radiusM: 200 };
const NATIVE_REGION = { identifier: 'place-1', latitude: 38.7, longitude: -9.1, radius: 200 };
const ENTER_EVENT = { eventType: GeofencingEventType.Enter, region: NATIVE_REGION };
const EXIT_EVENT = { eventType: GeofencingEventType.Exit, region: NATIVE_REGION };

async function runTask(
  data: object,
  error: TaskManager.TaskManagerError | null = null,
): Promise<void> {
  const executionInfo = { eventId: 'event-1', taskName: 'geofencing' };
  await defineTask.mock.lastCall?.[1]({ data, error, executionInfo });
}

function resolveAfter(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('registerRegions', () => {
  it('starts geofencing with the regions', async () => {
    await createGeofencer().registerRegions([REGION]);

    expect(startGeofencingAsync).toHaveBeenCalledWith('geofencing', [NATIVE_REGION]);
  });

  it('unregisters the task for an empty set', async () => {
    isTaskRegisteredAsync.mockResolvedValue(true);

    await createGeofencer().registerRegions([]);

    expect(unregisterTaskAsync).toHaveBeenCalledWith('geofencing');
  });

  it('does not unregister a task that is not registered', async () => {
    isTaskRegisteredAsync.mockResolvedValue(false);

    await createGeofencer().registerRegions([]);

    expect(unregisterTaskAsync).not.toHaveBeenCalled();
  });

  it('applies an empty set after a registration that is still in progress', async () => {
    isTaskRegisteredAsync.mockResolvedValue(false);
    jest.mocked(startGeofencingAsync).mockImplementationOnce(async () => {
      await resolveAfter(100);
      isTaskRegisteredAsync.mockResolvedValue(true);
    });
    const geofencer = createGeofencer();

    void geofencer.registerRegions([REGION]);
    void geofencer.registerRegions([]);
    await jest.runAllTimersAsync();

    expect(unregisterTaskAsync).toHaveBeenCalled();
  });
});

describe('geofencing task', () => {
  it.each([
    ['onEnter', ENTER_EVENT],
    ['onExit', EXIT_EVENT],
  ] as const)('passes the region to an %s listener', async (methodName, event) => {
    const listener = jest.fn();
    createGeofencer()[methodName](listener);

    await runTask(event);

    expect(listener).toHaveBeenCalledWith(REGION);
  });

  it('does not report an exit as an entry', async () => {
    const listener = jest.fn();
    createGeofencer().onEnter(listener);

    await runTask(EXIT_EVENT);

    expect(listener).not.toHaveBeenCalled();
  });

  it('does not call an unsubscribed listener', async () => {
    const listener = jest.fn();
    const unsubscribe = createGeofencer().onEnter(listener);

    unsubscribe();
    await runTask(ENTER_EVENT);

    expect(listener).not.toHaveBeenCalled();
  });

  it('stays pending for one listener after another rejects', async () => {
    const geofencer = createGeofencer();
    geofencer.onEnter(() => Promise.reject(new Error('Write failed')));
    geofencer.onEnter(() => resolveAfter(1000));
    const onSettled = jest.fn();

    runTask(ENTER_EVENT).then(onSettled, onSettled);
    await jest.advanceTimersByTimeAsync(999);

    expect(onSettled).not.toHaveBeenCalled();
  });

  it('rejects with the error of a listener', async () => {
    createGeofencer().onEnter(() => Promise.reject(new Error('Write failed')));

    await expect(runTask(ENTER_EVENT)).rejects.toThrow('Write failed');
  });

  it('rejects with the error that the OS reports', async () => {
    createGeofencer();

    const task = runTask({}, { code: 1000, message: 'Not available' });

    await expect(task).rejects.toThrow('Geofencing failed with code 1000: Not available');
  });
});

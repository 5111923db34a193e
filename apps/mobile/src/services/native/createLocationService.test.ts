import * as Location from 'expo-location';
import { createLocationService } from './createLocationService';

jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const { getForegroundPermissionsAsync, getLastKnownPositionAsync, getCurrentPositionAsync } =
  jest.mocked(Location);
const OPTIONS = { maxAgeMs: 120_000, timeoutMs: 4000 };

function buildPosition(latitude: number, longitude: number): Location.LocationObject {
  const unknownFields = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return { coords: { latitude, longitude, accuracy: 20, ...unknownFields }, timestamp: 0 };
}

describe('getForegroundPermission', () => {
  it.each<[string, Partial<Location.LocationPermissionResponse>]>([
    ['precise', { ios: { scope: 'whenInUse', accuracy: 'full' } }],
    ['precise', { android: { accuracy: 'fine' } }],
    ['approximate', { ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
    ['approximate', { android: { accuracy: 'coarse' } }],
    ['denied', { granted: false }],
  ])('returns %s for %j', async (expectedPermission, response) => {
    getForegroundPermissionsAsync.mockResolvedValue({
      status: Location.PermissionStatus.GRANTED,
      granted: true,
      canAskAgain: true,
      expires: 'never',
      ...response,
    });

    const permission = await createLocationService().getForegroundPermission();

    expect(permission).toBe(expectedPermission);
  });
});

describe('getPosition', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    getLastKnownPositionAsync.mockResolvedValue(null);
    getCurrentPositionAsync.mockResolvedValue(buildPosition(0, 0));
  });

  it('prefers a last known position within maxAgeMs', async () => {
    getLastKnownPositionAsync.mockResolvedValue(buildPosition(38.7, -9.1));

    const position = await createLocationService().getPosition({ ...OPTIONS, maxAgeMs: 5000 });

    expect(position).toEqual({ lat: 38.7, lng: -9.1 });
    expect(getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 5000 });
  });

  it('returns a new fix when no position is known', async () => {
    getCurrentPositionAsync.mockResolvedValue(buildPosition(48.8, 2.3));

    const position = await createLocationService().getPosition(OPTIONS);

    expect(position).toEqual({ lat: 48.8, lng: 2.3 });
  });

  it('suppresses the Android location settings dialog', async () => {
    await createLocationService().getPosition(OPTIONS);

    expect(getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  it.each([
    ['last known position', getLastKnownPositionAsync],
    ['new fix', getCurrentPositionAsync],
  ])('returns null when the request for a %s exceeds timeoutMs', async (_name, request) => {
    request.mockReturnValue(new Promise<never>(() => undefined));

    const position = createLocationService().getPosition({ ...OPTIONS, timeoutMs: 4000 });
    await jest.advanceTimersByTimeAsync(4000);

    await expect(position).resolves.toBeNull();
  });

  it('returns null when the request rejects', async () => {
    getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));

    const position = await createLocationService().getPosition(OPTIONS);

    expect(position).toBeNull();
  });
});

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from './createNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const NOTIFICATION = {
  placeId: 'place-1',
  title: 'Nearby',
  body: 'Alma is 200 m away',
  channelName: 'Alerts',
};

function buildResponse(
  identifier: string,
  data: Record<string, unknown>,
): Notifications.NotificationResponse {
  const emptyFields = { title: null, subtitle: null, body: null, sound: null };
  const content = { ...emptyFields, categoryIdentifier: null, data };
  return {
    actionIdentifier: 'default',
    notification: { date: 0, request: { identifier, content, trigger: null } },
  };
}

function emitResponse(response: Notifications.NotificationResponse): void {
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

describe('requestPermission', () => {
  it('creates the channel before the prompt on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNotifier().requestPermission('Alerts');

    const [channelOrder] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptOrder = 0] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(promptOrder);
  });

  it('creates no channel on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createNotifier().requestPermission('Alerts');

    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('scheduleNotification', () => {
  it('delivers immediately with the place ID', async () => {
    await createNotifier().scheduleNotification(NOTIFICATION);

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: {
        title: 'Nearby',
        body: 'Alma is 200 m away',
        sound: true,
        data: { placeId: 'place-1' },
      },
      trigger: { channelId: 'proximity-alerts' },
    });
  });

  it('gives the Android channel the translated name', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNotifier().scheduleNotification({ ...NOTIFICATION, channelName: 'Hinweise' });

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('proximity-alerts', {
      name: 'Hinweise',
      importance: Notifications.AndroidImportance.HIGH,
    });
  });

  it('shows a banner while the app is in the foreground', async () => {
    createNotifier();
    const handler = notifications.setNotificationHandler.mock.lastCall?.[0];

    const behavior = await handler?.handleNotification(buildResponse('first', {}).notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });
});

describe('onNotificationPress', () => {
  const listener = jest.fn();
  const response = buildResponse('first', { placeId: 'place-1' });

  it('reports the press that launched the app', () => {
    notifications.getLastNotificationResponse.mockReturnValueOnce(response);

    createNotifier().onNotificationPress(listener);

    expect(listener).toHaveBeenCalledWith('place-1');
  });

  it('reports the launching press once when it also arrives as an event', () => {
    notifications.getLastNotificationResponse.mockReturnValueOnce(response);
    createNotifier().onNotificationPress(listener);

    emitResponse(response);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports each notification for the same place', () => {
    createNotifier().onNotificationPress(listener);

    emitResponse(buildResponse('first', { placeId: 'place-1' }));
    emitResponse(buildResponse('second', { placeId: 'place-1' }));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('clears a reported press', () => {
    createNotifier().onNotificationPress(listener);

    emitResponse(response);

    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('ignores a notification without a place ID', () => {
    createNotifier().onNotificationPress(listener);

    emitResponse(buildResponse('first', {}));

    expect(listener).not.toHaveBeenCalled();
  });
});

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, PlaceNotification } from '../interfaces/Notifier';
import type { Unsubscribe } from '../interfaces/Unsubscribe';

const CHANNEL_ID = 'proximity-alerts';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Setting an existing channel renames it, so its name follows the app's language.
async function setAndroidChannel(name: string): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function requestPermission(channelName: string): Promise<boolean> {
  await setAndroidChannel(channelName);
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function scheduleNotification(notification: PlaceNotification): Promise<void> {
  const { placeId, title, body, channelName } = notification;
  await setAndroidChannel(channelName);
  await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { placeId } },
    trigger: { channelId: CHANNEL_ID },
  });
}

function onNotificationPress(listener: (placeId: string) => void): Unsubscribe {
  let lastNotificationId: string | null = null;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber receives this press as the one that launched the app.
    Notifications.clearLastNotificationResponse();

    // The launching press can arrive both as the last response and as an event.
    const { identifier, content } = notification.request;
    const placeId = content.data?.placeId;
    if (identifier !== lastNotificationId && typeof placeId === 'string') {
      lastNotificationId = identifier;
      listener(placeId);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // Without a handler, notifications are dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    requestPermission,
    scheduleNotification,
    onNotificationPress,
  };
}

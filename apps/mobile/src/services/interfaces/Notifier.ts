import type { Unsubscribe } from './Unsubscribe';

export interface PlaceNotification {
  placeId: string;
  title: string;
  body: string;
  /** The translated name that Android shows for the notification channel. */
  channelName: string;
}

export interface Notifier {
  hasPermission: () => Promise<boolean>;
  /** Resolves to whether the permission is granted. Android needs the channel before it prompts. */
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Delivers the notification immediately. */
  scheduleNotification: (notification: PlaceNotification) => Promise<void>;
  /** Also reports, once, the press that launched the app. */
  onNotificationPress: (listener: (placeId: string) => void) => Unsubscribe;
}

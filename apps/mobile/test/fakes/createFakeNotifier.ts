import type { Notifier, PlaceNotification } from '../../src/services/interfaces/Notifier';

export interface FakeNotifier extends Notifier {
  notifications: PlaceNotification[];
  state: { hasPermission: boolean };
  /** Before the app has subscribed, this is the press that launches it. */
  pressNotification: (placeId: string) => void;
}

export function createFakeNotifier(): FakeNotifier {
  const notifications: PlaceNotification[] = [];
  const state = { hasPermission: true };
  let pressListener: ((placeId: string) => void) | null = null;
  let pressedPlaceId: string | null = null;

  function deliverPress(): void {
    if (pressListener && pressedPlaceId) {
      pressListener(pressedPlaceId);
      pressedPlaceId = null;
    }
  }

  return {
    notifications,
    state,
    hasPermission: () => Promise.resolve(state.hasPermission),
    requestPermission: () => Promise.resolve(state.hasPermission),
    scheduleNotification(notification) {
      notifications.push(notification);
      return Promise.resolve();
    },
    onNotificationPress(listener) {
      pressListener = listener;
      deliverPress();
      return () => {
        pressListener = null;
      };
    },
    pressNotification(placeId) {
      pressedPlaceId = placeId;
      deliverPress();
    },
  };
}

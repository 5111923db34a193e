import type { AppServices } from '../../../services/AppServices';

type AlertPermission = 'preciseLocation' | 'backgroundLocation' | 'notifications';

export async function hasAlertPermissions({ location, notifier }: AppServices): Promise<boolean> {
  return (
    (await location.getForegroundPermission()) === 'precise' &&
    (await location.hasBackgroundPermission()) &&
    (await notifier.hasPermission())
  );
}

/** Prompts in the order that both systems require. Returns the first refusal, or null. */
export async function requestAlertPermissions(
  { location, notifier }: AppServices,
  channelName: string,
): Promise<AlertPermission | null> {
  if ((await location.requestForegroundPermission()) !== 'precise') {
    return 'preciseLocation';
  }
  if (!(await location.requestBackgroundPermission())) {
    return 'backgroundLocation';
  }
  return (await notifier.requestPermission(channelName)) ? null : 'notifications';
}

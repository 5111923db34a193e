import { MS_PER_MINUTE } from '@hereabouts/shared/calendar';
import { calculateDistanceM } from '@hereabouts/shared/geo';
import { getOpenStatus } from '@hereabouts/shared/opening-hours';
import { getLocales } from 'expo-localization';
import { createI18n } from '../../../i18n/createI18n';
import { resolveLocale } from '../../../i18n/resolveLocale';
import type { GeofenceRegion } from '../../../services/interfaces/Geofencer';
import type { AppDependencies } from '../../../stores/AppDependencies';
import type { AppStores } from '../../../stores/createStores';
import { listAlertPlaces } from '../model/regions';
import { getDevicePosition } from './getDevicePosition';

const COOLDOWN_MS = 6 * 60 * MS_PER_MINUTE;

/** Returns false when the place is already in its cooldown. */
async function startCooldown(
  { alertHistory }: AppStores,
  placeId: string,
  now: Date,
): Promise<boolean> {
  // Nothing is awaited between the check and the update, so concurrent events cannot both pass.
  const recentAlerts = alertHistory
    .getState()
    .recentAlerts.filter(({ alertedAt }) => now.getTime() - Date.parse(alertedAt) < COOLDOWN_MS);
  if (recentAlerts.some((alert) => alert.placeId === placeId)) {
    return false;
  }
  await alertHistory.setState({
    recentAlerts: [...recentAlerts, { placeId, alertedAt: now.toISOString() }],
  });
  return true;
}

export async function notifyRegionEntry(
  { services, stores }: AppDependencies,
  region: GeofenceRegion,
): Promise<void> {
  await stores.hydrateAll();
  const now = new Date();
  const place = listAlertPlaces(stores).find(({ id }) => id === region.id);
  if (!place || !(await startCooldown(stores, place.id, now))) {
    return;
  }

  const position = await getDevicePosition(services);
  const distanceM = position ? calculateDistanceM(position, place) : region.radiusM;
  const { state } = getOpenStatus(place, now);
  const { t } = createI18n(
    resolveLocale(stores.settings.getState().language, getLocales()).languageTag,
  );
  await services.notifier.scheduleNotification({
    placeId: place.id,
    title: t('alerts.notification', {
      name: place.name,
      distance: Math.max(10, Math.round(distanceM / 10) * 10),
    }),
    body: state === 'open' ? t('status.openNow') : t(`status.state.${state}`),
    channelName: t('alerts.title'),
  });
}

import { getLocalTime } from '@hereabouts/shared/calendar';
import { useLocale } from '../i18n/LocaleProvider';
import { useNow } from './useNow';

/** Returns the formatted time in `timezone`, or null when the phone's clock shows the same. */
export function useRemoteTime(timezone: string): string | null {
  const { deviceTimezone, formatTime } = useLocale();
  const now = useNow();
  const { minuteOfDay } = getLocalTime(now, timezone);
  return minuteOfDay === getLocalTime(now, deviceTimezone).minuteOfDay
    ? null
    : formatTime(minuteOfDay);
}

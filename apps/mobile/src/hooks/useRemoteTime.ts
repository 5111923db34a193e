import { getLocalTime } from '@hereabouts/shared/calendar';
import { useLocale } from '../i18n/LocaleProvider';
import { useNow } from './useNow';

/** Returns the formatted time in `timezone`, or null when the phone's clock shows the same. */
export function useRemoteTime(timezone: string): string | null {
  const { deviceTimezone, formatTime } = useLocale();
  const now = useNow();
  const { date, minuteOfDay } = getLocalTime(now, timezone);
  const deviceTime = getLocalTime(now, deviceTimezone);
  return date === deviceTime.date && minuteOfDay === deviceTime.minuteOfDay
    ? null
    : formatTime(minuteOfDay);
}

import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getLocalTime,
  MS_PER_DAY,
} from '@hereabouts/shared/calendar';
import {
  getDayHours,
  getOpenStatus,
  type OpenState,
  type PlaceHours,
} from '@hereabouts/shared/opening-hours';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useLocale } from '../../i18n/LocaleProvider';
import type { Tone } from '../../theme/theme';

export const OPEN_STATE_TONES: Record<OpenState, Tone> = {
  open: 'success',
  closed: 'danger',
  unknown: 'neutral',
  temporarilyClosed: 'warning',
  permanentlyClosed: 'danger',
};

interface PlaceStatus {
  state: OpenState;
  tone: Tone;
  /** Example: "Open". */
  label: string;
  /** Example: "Open now". */
  spokenLabel: string;
  /** Example: "Closes 22:00". */
  nextChange?: string;
  /** Example: "Open, closes 22:00". */
  sentence: string;
}

export function usePlaceStatus(place: PlaceHours): PlaceStatus {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocale();
  const now = useNow();
  const today = getLocalTime(now, place.timezone).date;
  const { state, nextChangeAt } = getOpenStatus(place, now);
  const isOpen = state === 'open';
  const label = t(`status.state.${state}`);
  const status = {
    state,
    label,
    tone: OPEN_STATE_TONES[state],
    spokenLabel: isOpen ? t('status.openNow') : label,
  };

  function formatChangeTime(changeAt: Date): string {
    const { date, minuteOfDay } = getLocalTime(changeAt, place.timezone);
    const time = formatTime(minuteOfDay);
    const closesWithin24Hours = isOpen && changeAt.getTime() - now.getTime() < MS_PER_DAY;
    if (date === today || closesWithin24Hours) {
      return time;
    }
    const isThisWeek = countDaysBetween(today, date) < DAYS_PER_WEEK;
    return t('dates.dayAndTime', {
      day: formatDate(date, isThisWeek ? 'shortWeekday' : 'dayMonth'),
      time,
    });
  }

  if (nextChangeAt) {
    const time = formatChangeTime(nextChangeAt);
    return {
      ...status,
      nextChange: t(isOpen ? 'status.closes' : 'status.opens', { time }),
      sentence: t(isOpen ? 'status.openUntil' : 'status.closedUntil', { time }),
    };
  }
  if (isOpen && getDayHours(place, today).isOpenAllDay) {
    return { ...status, nextChange: t('status.openAllDay'), sentence: t('status.openAllDay') };
  }
  return { ...status, sentence: label };
}

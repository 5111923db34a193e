import type { PlaceHours } from '@hereabouts/shared/opening-hours';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_STATE_TONES } from '../../../components/place/usePlaceStatus';
import type { Badge } from '../../../components/ui/Badge';
import { useLocale } from '../../../i18n/LocaleProvider';
import { joinWithCommas } from '../../../utils/text';
import { isSummarizedByWeekday, listTripDayHours } from '../model/openDays';
import type { DateRange } from '../model/tripDates';

const STATE_ICONS = { open: 'checkmark', closed: 'close', unknown: 'help' } as const;

interface OpenDayBadges {
  badges: ComponentProps<typeof Badge>[];
  spokenText: string;
}

export function useOpenDayBadges(place: PlaceHours, range: DateRange): OpenDayBadges {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const days = listTripDayHours(place, range).map(({ date, hours: { state } }) => {
    const weekday = formatDate(date, 'shortWeekday');
    const label = isSummarizedByWeekday(range)
      ? weekday
      : t('dates.weekdayAndDay', { weekday, day: formatDate(date, 'day') });
    return { label, state };
  });

  if (days.every(({ state }) => state === 'unknown')) {
    const label = t('hours.dayState.unknown');
    return { badges: [{ label, tone: OPEN_STATE_TONES.unknown }], spokenText: label };
  }
  return {
    badges: days.map(({ label, state }) => ({
      label,
      tone: OPEN_STATE_TONES[state],
      icon: STATE_ICONS[state],
    })),
    spokenText: joinWithCommas(
      ...days.map(({ label, state }) => `${label}: ${t(`hours.dayState.${state}`)}`),
    ),
  };
}

import type { DayHours } from '@hereabouts/shared/opening-hours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useLocale } from '../../../i18n/LocaleProvider';
import { joinWithCommas } from '../../../utils/text';

interface HoursRowProps {
  dayName: string;
  hours: DayHours;
  isToday: boolean;
}

export function HoursRow({ dayName, hours, isToday }: HoursRowProps): ReactNode {
  const { t } = useTranslation();
  const hoursText = useLocale().formatDayHours(hours);
  const color = isToday ? 'primary' : 'text';
  return (
    <View
      accessible
      role="listitem"
      aria-label={joinWithCommas(dayName, hoursText, hours.isSpecial && t('hours.holiday'))}
      className={`flex-row flex-wrap justify-between gap-x-3 rounded-tile px-3 py-2 ${isToday ? 'bg-primaryContainer' : 'bg-surface'}`}
    >
      <Text variant="label" color={color} isBold={isToday}>
        {dayName}
      </Text>
      <Text
        variant="label"
        color={hours.state === 'closed' && hours.ranges.length === 0 ? 'danger' : color}
        isBold={isToday}
      >
        {hoursText}
      </Text>
      {hours.isSpecial && (
        <Text variant="caption" color="warning" className="w-full">
          {t('hours.holiday')}
        </Text>
      )}
    </View>
  );
}

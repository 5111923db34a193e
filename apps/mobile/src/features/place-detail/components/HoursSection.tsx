import { addDays, DAYS_PER_WEEK, getLocalTime, listDates } from '@hereabouts/shared/calendar';
import type { Place } from '@hereabouts/shared/contract';
import { getDayHours } from '@hereabouts/shared/opening-hours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/rows/Row';
import { Card } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { useNow } from '../../../hooks/useNow';
import { useRemoteTime } from '../../../hooks/useRemoteTime';
import { useLocale } from '../../../i18n/LocaleProvider';
import { HoursRow } from './HoursRow';

export function HoursSection({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const today = getLocalTime(useNow(), place.timezone).date;
  const remoteTime = useRemoteTime(place.timezone);
  if (place.businessStatus !== 'operational') {
    return null;
  }

  // In another zone "Today" is ambiguous, so the first row is named like the others.
  const getDayName = (date: string): string =>
    date === today && !remoteTime ? t('dates.today') : formatDate(date, 'weekday');
  const localTimeNote = remoteTime && (
    <Text variant="label" color="textMuted">
      {t('hours.localTime', { time: remoteTime })}
    </Text>
  );

  return (
    <Section title={t('hours.title')} accessory={localTimeNote}>
      {getDayHours(place, today).state === 'unknown' ? (
        <Card>
          <Row icon="help-circle-outline" tone="neutral" title={t('hours.unknown')} />
        </Card>
      ) : (
        <Card role="list" className="p-2">
          {listDates(today, addDays(today, DAYS_PER_WEEK - 1)).map((date) => (
            <HoursRow
              key={date}
              dayName={getDayName(date)}
              hours={getDayHours(place, date)}
              isToday={date === today}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}

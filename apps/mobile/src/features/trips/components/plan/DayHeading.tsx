import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../../components/ui/Section';
import { Text } from '../../../../components/ui/Text';
import { useLocale } from '../../../../i18n/LocaleProvider';
import { RouteButton } from '../../../collections/components/RouteButton';
import type { PlanRow } from '../../model/planRows';

export function DayHeading({
  row: { day, lastDate },
}: {
  row: Extract<PlanRow, { kind: 'day' }>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const title = lastDate
    ? t('dates.range', {
        start: formatDate(day.date, 'dayMonth'),
        end: formatDate(lastDate, 'dayMonth'),
      })
    : formatDate(day.date, 'weekdayDayMonth');
  return (
    <Section
      title={title}
      accessory={
        day.stops.length > 0 ? (
          <RouteButton routeName={title} stops={day.stops.map(({ place }) => place)} />
        ) : (
          <Text variant="label" color="textMuted">
            {t('plan.emptyDay')}
          </Text>
        )
      }
    />
  );
}

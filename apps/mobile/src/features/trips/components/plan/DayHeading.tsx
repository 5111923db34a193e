import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../../components/ui/Section';
import { Text } from '../../../../components/ui/Text';
import { useLocale } from '../../../../i18n/LocaleProvider';
import { RouteButton } from '../../../collections/components/RouteButton';
import type { PlanDay } from '../../model/plan';

export function DayHeading({ day: { date, stops } }: { day: PlanDay }): ReactNode {
  const { t } = useTranslation();
  const title = useLocale().formatDate(date, 'weekdayDayMonth');
  return (
    <Section
      title={title}
      accessory={
        stops.length > 0 ? (
          <RouteButton routeName={title} stops={stops.map(({ place }) => place)} />
        ) : (
          <Text variant="label" color="textMuted">
            {t('plan.emptyDay')}
          </Text>
        )
      }
    />
  );
}

import type { PlaceHours } from '@hereabouts/shared/opening-hours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui/Text';
import type { Trip } from '../../../stores/tripsStore';
import { usesRegularHours } from '../model/openDays';

export function RegularHoursNote({
  trip,
  places,
}: {
  trip: Trip;
  places: PlaceHours[];
}): ReactNode {
  const { t } = useTranslation();
  if (!usesRegularHours(places, trip)) {
    return null;
  }
  return (
    <Text variant="caption" color="textMuted">
      {t('trips.usualHours')}
    </Text>
  );
}

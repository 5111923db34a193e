import type { Place } from '@hereabouts/shared/contract';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/overlay/ConfirmSheet';
import { MenuButton } from '../../../components/overlay/MenuButton';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useLocale } from '../../../i18n/LocaleProvider';
import { useStores } from '../../../stores/StoresContext';
import { deleteTrip, type Trip } from '../../../stores/tripsStore';
import { joinWithDots } from '../../../utils/text';
import { useTripFormatters } from '../hooks/useTripFormatters';
import { formatPlanText } from '../model/formatPlanText';
import { buildPlan } from '../model/plan';

interface TripMenuProps {
  trip: Trip;
  suggestions: Place[] | undefined;
}

export function TripMenu({ trip, suggestions }: TripMenuProps): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const formatters = useLocale();
  const { formatDateRange } = useTripFormatters();
  const { shareText } = useSystemActions();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { id, destinationName: name, lat, lng, timezone } = trip;

  function sharePlan(): void {
    const title = joinWithDots(name, formatDateRange(trip));
    shareText(formatPlanText(title, buildPlan(trip, suggestions), t, formatters));
  }

  function exploreDestination(): void {
    stores.settings.setState({ simulatedLocation: { name, lat, lng, timezone } });
    router.dismissTo('/');
  }

  function confirmDeletion(): void {
    router.dismissTo('/trips');
    deleteTrip(stores.trips, id);
  }

  return (
    <>
      <MenuButton
        label={t('trips.options')}
        items={[
          {
            title: t('trips.editDates'),
            icon: 'calendar-outline',
            onPress: () => router.navigate(`/trip/${id}/dates`),
          },
          { title: t('trips.sharePlan'), icon: 'share-outline', onPress: sharePlan },
          { title: t('trips.exploreHere'), icon: 'compass-outline', onPress: exploreDestination },
          {
            title: t('trips.delete'),
            icon: 'trash-outline',
            tone: 'danger',
            onPress: () => setIsConfirmingDeletion(true),
          },
        ]}
      />
      {isConfirmingDeletion && (
        <ConfirmSheet
          isDestructive
          title={t('trips.confirmDelete.title')}
          message={t('trips.confirmDelete.message', { name })}
          confirmLabel={t('common.delete')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

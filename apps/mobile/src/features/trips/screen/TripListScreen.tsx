import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListScreen } from '../../../components/screen/ListScreen';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Section } from '../../../components/ui/Section';
import { useNow } from '../../../hooks/useNow';
import { useStores } from '../../../stores/StoresContext';
import { PastTripRow } from '../components/PastTripRow';
import { TripCard } from '../components/TripCard';
import { buildTripListRows, type TripListRow } from '../model/tripListRows';

function openNewTrip(): void {
  router.navigate('/trip/new');
}

export function TripListScreen(): ReactNode {
  const { t } = useTranslation();
  const { trips } = useStore(useStores().trips);
  const now = useNow();

  function renderRow({ item: row }: { item: TripListRow }): ReactElement {
    switch (row.kind) {
      case 'heading':
        return <Section title={t(`trips.phases.${row.phase}`)} />;
      case 'activeTrip':
        return <TripCard trip={row.trip} />;
      case 'pastTrip':
        return <PastTripRow trip={row.trip} />;
    }
  }

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('trips.title')}
          accessory={<Button isCompact icon="add" label={t('trips.new')} onPress={openNewTrip} />}
        />
      }
      data={buildTripListRows(trips, now)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      ListEmptyComponent={
        <EmptyState
          icon="airplane-outline"
          title={t('trips.empty.title')}
          message={t('trips.empty.message')}
          action={{ label: t('trips.empty.action'), onPress: openNewTrip }}
        />
      }
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Origin } from '../../../components/place/useTravelSummary';
import { ListScreen } from '../../../components/screen/ListScreen';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useSavedPlaces } from '../../../hooks/useSavedPlaces';
import { sortByDistance } from '../../../utils/placeLists';
import { OfflineBanner } from '../../offline/components/OfflineBanner';
import { SavedPlaceRow } from '../../offline/components/SavedPlaceRow';

interface OfflineNearbyListProps {
  origin: Origin | null;
  onRetry: () => void;
}

export function OfflineNearbyList({ origin, onRetry }: OfflineNearbyListProps): ReactNode {
  const { t } = useTranslation();
  const places = useSavedPlaces().map(({ place }) => place);
  return (
    <ListScreen
      header={
        <>
          <ScreenHeader title={t('offline.savedPlaces')} />
          <OfflineBanner onRetry={onRetry} />
        </>
      }
      data={origin ? sortByDistance(places, origin) : places}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Card>
          <SavedPlaceRow place={item} origin={origin} />
        </Card>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="cloud-offline-outline"
          title={t('saved.empty.title')}
          message={t('offline.emptyMessage')}
        />
      }
    />
  );
}

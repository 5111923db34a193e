import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { ButtonField } from '../../../components/form/ButtonField';
import { PlaceResultCard } from '../../../components/place/PlaceResultCard';
import { ProviderAttribution } from '../../../components/place/ProviderAttribution';
import { type ViewMode, ViewModeToggle } from '../../../components/place/ViewModeToggle';
import { ListScreen } from '../../../components/screen/ListScreen';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { SaveButton } from '../../saved/components/SaveButton';
import { FilterBar } from '../components/FilterBar';
import { NearbyEmptyState } from '../components/NearbyEmptyState';
import { NearbyMap } from '../components/NearbyMap';
import { NearbyNotices } from '../components/NearbyNotices';
import { NearbyTitle } from '../components/NearbyTitle';
import { OfflineNearbyList } from '../components/OfflineNearbyList';
import { useNearbySearch } from '../hooks/useNearbySearch';
import { DEFAULT_FILTERS } from '../model/applyFilters';

export function NearbyScreen(): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [viewMode, setViewMode] = useState<ViewMode>('list');
  const search = useNearbySearch(filters);
  const { origin } = search.location;
  const isOffline = useIsOffline();
  // The OS can report no connection wrongly, so Retry leaves the offline list for this outage.
  const [hasRetriedOffline, setHasRetriedOffline] = useState(false);
  if (hasRetriedOffline && !isOffline) {
    setHasRetriedOffline(false);
  }

  function retryOffline(): void {
    setHasRetriedOffline(true);
    void search.refreshResults();
  }

  if (isOffline && !hasRetriedOffline) {
    return <OfflineNearbyList origin={origin} onRetry={retryOffline} />;
  }

  return (
    <ListScreen
      // The results of another city start at the top.
      key={search.location.name}
      header={
        <>
          <NearbyTitle
            search={search}
            accessory={<ViewModeToggle value={viewMode} onChange={setViewMode} />}
          />
          <ButtonField
            icon="search"
            label={t('search.placeholder')}
            isLabelHidden
            onPress={() => router.navigate('/search')}
          />
          <FilterBar search={search} filters={filters} onChange={setFilters} />
          <NearbyNotices search={search} />
          {search.places.length === 0 && (
            <NearbyEmptyState
              search={search}
              filters={filters}
              onClearFilters={() => setFilters(DEFAULT_FILTERS)}
            />
          )}
          {search.places.length > 0 && viewMode === 'map' && <NearbyMap search={search} />}
        </>
      }
      data={viewMode === 'list' ? search.places : []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <PlaceResultCard place={item} origin={origin} Action={SaveButton} />
      )}
      ListFooterComponent={<ProviderAttribution places={search.places} />}
      refreshControl={
        <RefreshControl
          // On Android the control would take downward drags from the map.
          enabled={viewMode === 'list'}
          refreshing={search.isRefreshing}
          onRefresh={() => void search.refreshResults()}
        />
      }
    />
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../components/place/QueryFallback';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useLocale } from '../../../i18n/LocaleProvider';
import { LocationFailureState } from '../../location/components/LocationFailureState';
import type { NearbySearch } from '../hooks/useNearbySearch';
import type { NearbyFilters } from '../model/applyFilters';

interface NearbyEmptyStateProps {
  search: NearbySearch;
  filters: NearbyFilters;
  onClearFilters: () => void;
}

/** Says why there are no rows: no location, loading, a failure, the filters or the radius. */
export function NearbyEmptyState({
  search,
  filters,
  onClearFilters,
}: NearbyEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useLocale();
  const { location, query, radius } = search;

  if (location.failure) {
    return (
      <LocationFailureState failure={location.failure} onRetry={location.refreshDeviceLocation} />
    );
  }
  if (!query.data) {
    return <QueryFallback query={query} />;
  }

  const widenAction =
    radius.radiusM < radius.maxRadiusM
      ? {
          label: t('nearby.widen', { distance: formatDistance(radius.maxRadiusM) }),
          onPress: search.widenRadius,
        }
      : undefined;

  if (query.data.length > 0) {
    const filterName = filters.category && !filters.isOpenNowOnly ? filters.category : 'openNow';
    return (
      <EmptyState
        icon="funnel-outline"
        title={t(`nearby.emptyFilter.${filterName}`)}
        message={t('nearby.emptyFilter.message')}
        action={widenAction}
        secondaryAction={{ label: t('nearby.clearFilters'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="compass-outline"
      title={
        radius.isDefault
          ? t('nearby.empty.defaultTitle')
          : t('nearby.empty.radiusTitle', { distance: formatDistance(radius.radiusM) })
      }
      message={t('nearby.empty.message')}
      action={widenAction}
      secondaryAction={{
        label: t('location.set'),
        onPress: () => router.navigate('/set-location'),
      }}
    />
  );
}

import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryFilter } from '../../../components/place/CategoryFilter';
import { Banner } from '../../../components/ui/Banner';
import { Chip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { NearbySearch } from '../hooks/useNearbySearch';
import type { NearbyFilters } from '../model/applyFilters';

interface FilterBarProps {
  search: NearbySearch;
  filters: NearbyFilters;
  onChange: (filters: NearbyFilters) => void;
}

export function FilterBar({ search, filters, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { isOpenNowOnly, sortOrder } = filters;
  const countText = search.query.data && t('common.placeCount', { count: search.places.length });
  useAnnouncement(useIsFocused() ? countText : null);

  return (
    <View className="gap-3">
      <CategoryFilter
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="label" color="textMuted" className="grow">
          {countText}
        </Text>
        <Chip
          role="checkbox"
          icon="time-outline"
          label={t('status.openNow')}
          isSelected={isOpenNowOnly}
          onPress={() => onChange({ ...filters, isOpenNowOnly: !isOpenNowOnly })}
        />
        <Chip
          icon="swap-vertical"
          label={t(`nearby.sortOrder.${sortOrder}`)}
          aria-label={t(`nearby.sortedBy.${sortOrder}`)}
          onPress={() =>
            onChange({ ...filters, sortOrder: sortOrder === 'distance' ? 'rating' : 'distance' })
          }
        />
      </View>
      {search.hiddenUnknownCount > 0 && (
        <Banner
          tone="neutral"
          icon="help-circle"
          message={t('nearby.hiddenUnknown', { count: search.hiddenUnknownCount })}
        />
      )}
    </View>
  );
}

import type { Category } from '@hereabouts/shared/constants';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryError } from '../../../../components/place/QueryError';
import { QueryFallback } from '../../../../components/place/QueryFallback';
import { useCategoryOptions } from '../../../../components/place/useCategoryOptions';
import { type ViewMode, ViewModeToggle } from '../../../../components/place/ViewModeToggle';
import { ChipGroup } from '../../../../components/ui/ChipGroup';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { Text } from '../../../../components/ui/Text';
import { useLocale } from '../../../../i18n/LocaleProvider';
import { rankSuggestions, SUGGESTION_RADIUS_M } from '../../model/suggestions';
import { RegularHoursNote } from '../RegularHoursNote';
import type { TripTabProps } from '../TripTabProps';
import { SuggestionList } from './SuggestionList';
import { SuggestionMap } from './SuggestionMap';

interface SuggestionsTabProps extends TripTabProps {
  category: Category;
  onCategoryChange: (category: Category) => void;
}

export function SuggestionsTab({
  trip,
  query,
  header,
  category,
  onCategoryChange,
}: SuggestionsTabProps): ReactNode {
  const { t } = useTranslation();
  const distance = useLocale().formatDistance(SUGGESTION_RADIUS_M);
  const categoryOptions = useCategoryOptions();
  const [viewMode, setViewMode] = useState<ViewMode>('list');
  const places = rankSuggestions(query.data ?? [], category);
  const suggestions = places.map((place, index) => ({
    place,
    reason: t('suggestions.rank', { rank: index + 1, category: t(`categories.${category}`) }),
  }));

  function renderFallback(): ReactElement | null {
    if (!query.data) {
      return <QueryFallback query={query} />;
    }
    if (places.length === 0) {
      return (
        <EmptyState
          icon="compass-outline"
          title={t('suggestions.empty.title')}
          message={t('suggestions.empty.message', { distance })}
        />
      );
    }
    return null;
  }

  return (
    <SuggestionList
      trip={trip}
      suggestions={viewMode === 'list' ? suggestions : []}
      fallback={renderFallback()}
      header={
        <>
          {header}
          <ChipGroup
            label={t('categories.label')}
            options={categoryOptions}
            value={category}
            onChange={onCategoryChange}
          />
          <View className="flex-row flex-wrap items-center gap-3">
            <View className="grow basis-48">
              <Text variant="label" isBold>
                {t('suggestions.topRated', { distance })}
              </Text>
              <RegularHoursNote trip={trip} places={places} />
            </View>
            <ViewModeToggle value={viewMode} onChange={setViewMode} />
          </View>
          {query.data && <QueryError query={query} variant="banner" />}
          {places.length > 0 && viewMode === 'map' && <SuggestionMap trip={trip} places={places} />}
        </>
      }
    />
  );
}

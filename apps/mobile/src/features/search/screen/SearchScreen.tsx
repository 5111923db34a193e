import type { Category } from '@hereabouts/shared/constants';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components/form/SearchField';
import { CategoryFilter } from '../../../components/place/CategoryFilter';
import { PlaceResultCard } from '../../../components/place/PlaceResultCard';
import { ProviderAttribution } from '../../../components/place/ProviderAttribution';
import { QueryError } from '../../../components/place/QueryError';
import { ListScreen } from '../../../components/screen/ListScreen';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLocale } from '../../../i18n/LocaleProvider';
import { filterByCategory, sortByDistance } from '../../../utils/placeLists';
import { joinWithDots } from '../../../utils/text';
import { SaveButton } from '../../saved/components/SaveButton';
import { SearchEmptyState } from '../components/SearchEmptyState';
import { useNameSearch } from '../hooks/useNameSearch';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useLocale();
  const [category, setCategory] = useState<Category | null>(null);
  const search = useNameSearch();
  const { query, location } = search;
  const places =
    query.data && location.origin
      ? sortByDistance(filterByCategory(query.data, category), location.origin)
      : [];
  useAnnouncement(places.length > 0 ? t('common.placeCount', { count: places.length }) : null);

  return (
    <ListScreen
      header={
        <>
          <ScreenHeader
            title={t('search.title')}
            subtitle={joinWithDots(location.name, formatDistance(search.radiusM))}
            hasBackButton
          />
          <SearchField
            autoFocus
            label={t('search.placeholder')}
            isLabelHidden
            placeholder={t('search.placeholder')}
            value={search.text}
            onChangeText={search.changeText}
            onSubmitEditing={() => search.submitText(search.text)}
          />
          <CategoryFilter value={category} onChange={setCategory} />
          {query.data && <QueryError query={query} variant="banner" />}
        </>
      }
      data={places}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <PlaceResultCard place={item} origin={location.origin} Action={SaveButton} />
      )}
      ListEmptyComponent={<SearchEmptyState search={search} />}
      ListFooterComponent={<ProviderAttribution places={places} />}
    />
  );
}

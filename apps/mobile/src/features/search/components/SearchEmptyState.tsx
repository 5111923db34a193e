import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../components/place/QueryFallback';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useLocale } from '../../../i18n/LocaleProvider';
import { LocationFailureState } from '../../location/components/LocationFailureState';
import type { NameSearch } from '../hooks/useNameSearch';
import { RecentQueries } from './RecentQueries';

export function SearchEmptyState({ search }: { search: NameSearch }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useLocale();
  const { location, query, submittedText } = search;

  if (location.failure) {
    return (
      <LocationFailureState failure={location.failure} onRetry={location.refreshDeviceLocation} />
    );
  }
  if (submittedText === null) {
    return <RecentQueries onSelect={search.submitText} />;
  }
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t('search.empty.title', { query: submittedText })}
      message={t('search.empty.message', { distance: formatDistance(search.radiusM) })}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryError } from '../../../components/place/QueryError';
import { Banner } from '../../../components/ui/Banner';
import { useSystemActions } from '../../../hooks/useSystemActions';
import type { NearbySearch } from '../hooks/useNearbySearch';

export function NearbyNotices({
  search: { location, query },
}: {
  search: NearbySearch;
}): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useSystemActions();
  return (
    <>
      {location.isApproximate && (
        <Banner
          tone="warning"
          message={t('location.approximate')}
          action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
        />
      )}
      {query.data && <QueryError query={query} variant="banner" />}
    </>
  );
}

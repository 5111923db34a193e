import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExploreNearbyAction } from '../../hooks/useExploreNearbyAction';
import { getErrorKind } from '../../services/interfaces/PlacesApi';
import { MessageScreen } from '../screen/MessageScreen';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from './QueryFallback';

/** Replaces a screen about a place of which nothing is cached yet, as after a deep link. */
export function PlaceFallbackScreen({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const exploreNearbyAction = useExploreNearbyAction();
  return (
    <MessageScreen>
      {getErrorKind(query.error) === 'notFound' ? (
        <EmptyState
          icon="location-outline"
          title={t('place.unlisted.title')}
          message={t('place.unlisted.message')}
          action={exploreNearbyAction}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </MessageScreen>
  );
}

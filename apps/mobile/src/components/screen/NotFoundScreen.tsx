import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExploreNearbyAction } from '../../hooks/useExploreNearbyAction';
import { EmptyState } from '../ui/EmptyState';
import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const exploreNearbyAction = useExploreNearbyAction();
  return (
    <MessageScreen>
      <EmptyState
        icon="help-circle-outline"
        title={t('errors.pageNotFound.title')}
        message={t('errors.pageNotFound.message')}
        action={exploreNearbyAction}
      />
    </MessageScreen>
  );
}

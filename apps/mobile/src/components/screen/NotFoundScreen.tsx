import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <EmptyState
        icon="help-circle-outline"
        title={t('errors.pageNotFound.title')}
        message={t('errors.pageNotFound.message')}
        action={{ label: t('common.exploreNearby'), onPress: () => router.dismissTo('/') }}
      />
    </MessageScreen>
  );
}

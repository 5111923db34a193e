import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorKind } from '../../services/interfaces/PlacesApi';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';

interface QueryErrorProps {
  query: UseQueryResult;
  /** A banner leaves room for the content that is already cached. */
  variant: 'banner' | 'full';
  /** Replaces "Couldn't load places". */
  failureTitle?: string;
}

/** Renders nothing unless the query's last request failed. */
export function QueryError({ query, variant, failureTitle }: QueryErrorProps): ReactNode {
  const { t } = useTranslation();
  if (!query.isError || query.isFetching) {
    return null;
  }
  const isUnavailable = getErrorKind(query.error) === 'unavailable';
  const title = isUnavailable
    ? t('errors.unavailable.title')
    : (failureTitle ?? t('errors.failed.title'));
  const action = { label: t('common.retry'), onPress: () => void query.refetch() };
  if (variant === 'banner') {
    return <Banner tone="danger" message={title} action={action} />;
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={title}
      message={t(isUnavailable ? 'errors.unavailable.message' : 'errors.failed.message')}
      action={action}
    />
  );
}

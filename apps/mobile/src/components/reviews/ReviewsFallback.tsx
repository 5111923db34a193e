import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryError } from '../place/QueryError';
import { Skeleton } from '../ui/Skeleton';

export function ReviewsFallback({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  return query.isError ? (
    <QueryError query={query} variant="banner" failureTitle={t('reviews.failed')} />
  ) : (
    <Skeleton />
  );
}

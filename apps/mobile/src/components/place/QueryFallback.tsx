import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Skeleton } from '../ui/Skeleton';
import { QueryError } from './QueryError';

/** Shown while a query for places has no data: a skeleton, or its failure with Retry. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactNode {
  return query.isError ? (
    <QueryError query={query} variant="full" />
  ) : (
    <Skeleton cardCount={2} hasPhoto />
  );
}

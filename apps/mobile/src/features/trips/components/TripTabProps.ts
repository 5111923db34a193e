import type { Place } from '@hereabouts/shared/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { Trip } from '../../../stores/tripsStore';

export interface TripTabProps {
  trip: Trip;
  /** The places around the destination, in all four categories. */
  query: UseQueryResult<Place[]>;
  header: ReactNode;
}

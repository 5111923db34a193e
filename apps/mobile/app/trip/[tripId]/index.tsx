import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TripDetailScreen } from '../../../src/features/trips/screen/TripDetailScreen';

export default function TripDetailRoute(): ReactNode {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TripDetailScreen tripId={tripId} />;
}

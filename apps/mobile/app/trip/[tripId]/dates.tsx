import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TripDatesScreen } from '../../../src/features/trips/screen/TripDatesScreen';

export default function TripDatesRoute(): ReactNode {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <TripDatesScreen tripId={tripId} />;
}

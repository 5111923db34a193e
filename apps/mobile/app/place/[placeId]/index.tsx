import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlaceDetailScreen } from '../../../src/features/place-detail/screen/PlaceDetailScreen';

export default function PlaceDetailRoute(): ReactNode {
  const { placeId, tripId } = useLocalSearchParams<{ placeId: string; tripId?: string }>();
  return <PlaceDetailScreen placeId={placeId} tripId={tripId} />;
}

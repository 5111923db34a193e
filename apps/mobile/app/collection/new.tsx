import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewCollectionScreen } from '../../src/features/collections/screen/NewCollectionScreen';

export default function NewCollectionRoute(): ReactNode {
  const { placeId } = useLocalSearchParams<{ placeId?: string }>();
  return <NewCollectionScreen placeId={placeId} />;
}

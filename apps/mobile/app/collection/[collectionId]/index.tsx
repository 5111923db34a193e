import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CollectionScreen } from '../../../src/features/collections/screen/CollectionScreen';

export default function CollectionRoute(): ReactNode {
  const { collectionId } = useLocalSearchParams<{ collectionId: string }>();
  return <CollectionScreen collectionId={collectionId} />;
}

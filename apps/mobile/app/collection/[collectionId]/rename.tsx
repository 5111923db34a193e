import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RenameCollectionScreen } from '../../../src/features/collections/screen/RenameCollectionScreen';

export default function RenameCollectionRoute(): ReactNode {
  const { collectionId } = useLocalSearchParams<{ collectionId: string }>();
  return <RenameCollectionScreen collectionId={collectionId} />;
}

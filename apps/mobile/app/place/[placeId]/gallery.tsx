import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GalleryScreen } from '../../../src/features/place-detail/screen/GalleryScreen';

export default function GalleryRoute(): ReactNode {
  const { placeId, photoIndex } = useLocalSearchParams<{ placeId: string; photoIndex?: string }>();
  return <GalleryScreen placeId={placeId} initialIndex={Number(photoIndex) || 0} />;
}

import type { ReactNode } from 'react';
import { PlaceFallbackScreen } from '../../../components/place/PlaceFallbackScreen';
import { NotFoundScreen } from '../../../components/screen/NotFoundScreen';
import { PhotoGallery } from '../components/PhotoGallery';
import { usePlaceDetails } from '../hooks/usePlaceDetails';

interface GalleryScreenProps {
  placeId: string;
  initialIndex: number;
}

export function GalleryScreen({ placeId, initialIndex }: GalleryScreenProps): ReactNode {
  const { place, slides, query } = usePlaceDetails(placeId);
  if (!place || slides.length === 0) {
    return query.isSuccess ? <NotFoundScreen /> : <PlaceFallbackScreen query={query} />;
  }
  return (
    <PhotoGallery
      place={place}
      slides={slides}
      initialIndex={slides[initialIndex] ? initialIndex : 0}
    />
  );
}

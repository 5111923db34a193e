import type { Place } from '@hereabouts/shared/contract';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import Gallery, { type GalleryRef, type RenderItemInfo } from 'react-native-awesome-gallery';
import { getCategoryIcon } from '../../../components/place/categoryIcons';
import { Photo } from '../../../components/place/Photo';
import { goBack } from '../../../utils/navigation';
import type { Slide } from '../model/slides';
import { GalleryControls } from './GalleryControls';
import { UnlockTile } from './UnlockTile';

// The current photo and its two neighbours.
const MOUNTED_SLIDE_COUNT = 3;

interface PhotoGalleryProps {
  place: Place;
  slides: Slide[];
  initialIndex: number;
}

export function PhotoGallery({ place, slides, initialIndex }: PhotoGalleryProps): ReactNode {
  const galleryRef = useRef<GalleryRef>(null);
  const [index, setIndex] = useState(initialIndex);
  const isFocused = useIsFocused();

  function renderSlide({ item: slide, setImageDimensions }: RenderItemInfo<Slide>): ReactElement {
    if (slide.kind === 'unlock') {
      return <UnlockTile lockedPhotoCount={slide.lockedPhotoCount} />;
    }
    return (
      <Photo
        uri={slide.uri}
        placeholderIcon={getCategoryIcon(place.categories[0])}
        contentFit="contain"
        onLoad={({ source }) => setImageDimensions(source)}
      />
    );
  }

  function showSlide(newIndex: number): void {
    setIndex(newIndex);
    galleryRef.current?.setIndex(newIndex);
  }

  return (
    <View className="flex-1 overflow-hidden bg-scrim">
      {isFocused && <StatusBar style="light" />}
      <Gallery
        ref={galleryRef}
        data={slides}
        keyExtractor={(_slide, slideIndex) => slideIndex}
        renderItem={renderSlide}
        initialIndex={initialIndex}
        numToRender={MOUNTED_SLIDE_COUNT}
        onIndexChange={setIndex}
        onSwipeToClose={goBack}
      />
      <GalleryControls slides={slides} index={index} onIndexChange={showSlide} />
    </View>
  );
}

import type { Place } from '@hereabouts/shared/contract';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { getCategoryIcon } from '../../../components/place/categoryIcons';
import { Photo } from '../../../components/place/Photo';
import { Touchable } from '../../../components/ui/Touchable';
import { countPhotos, type Slide } from '../model/slides';
import { PhotoCounter } from './PhotoCounter';
import { UnlockTile } from './UnlockTile';

export const CAROUSEL_HEIGHT = 300;

// Leaves vertical drags to the enclosing scroll view.
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
}

export function PhotoCarousel({ place, slides }: { place: Place; slides: Slide[] }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(0);
  const placeholderIcon = getCategoryIcon(place.categories[0]);

  function renderSlide({ item: slide, index }: { item: Slide; index: number }): ReactElement {
    // Every photo is billed, so only the current one and its neighbours are mounted.
    if (Math.abs(index - currentIndex) > 1) {
      return <View />;
    }
    if (slide.kind === 'unlock') {
      return <UnlockTile lockedPhotoCount={slide.lockedPhotoCount} />;
    }
    return (
      <Touchable
        label={t('photos.open', { position: index + 1, total: countPhotos(slides) })}
        onPress={() =>
          router.navigate({
            pathname: '/place/[placeId]/gallery',
            params: { placeId: place.id, photoIndex: index },
          })
        }
        className="flex-1"
      >
        <Photo uri={slide.uri} placeholderIcon={placeholderIcon} />
      </Touchable>
    );
  }

  return (
    <View className="bg-border" style={{ height: CAROUSEL_HEIGHT }}>
      {slides.length === 0 ? (
        <Photo uri={undefined} placeholderIcon={placeholderIcon} />
      ) : (
        <Carousel
          testID="photo-carousel"
          data={slides}
          renderItem={renderSlide}
          loop={false}
          style={{ width, height: CAROUSEL_HEIGHT }}
          onConfigurePanGesture={configurePanGesture}
          onProgressChange={(progress) => setCurrentIndex(Math.round(progress))}
        />
      )}
      {slides.length > 1 && (
        <View aria-hidden className="absolute bottom-9 right-4">
          <PhotoCounter slides={slides} index={currentIndex} />
        </View>
      )}
    </View>
  );
}

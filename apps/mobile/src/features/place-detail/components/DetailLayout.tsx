import type { Place } from '@hereabouts/shared/contract';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentPadding } from '../../../components/screen/useContentPadding';
import { CAROUSEL_HEIGHT } from './PhotoCarousel';
import { TopBar } from './TopBar';

// The top bar's height plus the overlap of the content with the photos.
const CONTENT_CLEARANCE = 84;

interface DetailLayoutProps {
  place: Place;
  photos: ReactNode;
  children: ReactNode;
}

export function DetailLayout({ place, photos, children }: DetailLayoutProps): ReactNode {
  const padding = useContentPadding();
  const opaqueOffset = CAROUSEL_HEIGHT - CONTENT_CLEARANCE - useSafeAreaInsets().top;
  const [isTopBarOpaque, setIsTopBarOpaque] = useState(false);
  return (
    <View className="flex-1 bg-background">
      <TopBar place={place} isOpaque={isTopBarOpaque} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsTopBarOpaque(nativeEvent.contentOffset.y > opaqueOffset)
        }
      >
        {photos}
        <View className="-mt-6 gap-4 rounded-t-card bg-background pt-5" style={padding}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

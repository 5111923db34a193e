import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExternalLink } from '../../../components/ui/ExternalLink';
import { IconButton } from '../../../components/ui/IconButton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { goBack } from '../../../utils/navigation';
import { countPhotos, type Slide } from '../model/slides';
import { PhotoCounter } from './PhotoCounter';

interface GalleryControlsProps {
  slides: Slide[];
  index: number;
  onIndexChange: (index: number) => void;
}

export function GalleryControls({ slides, index, onIndexChange }: GalleryControlsProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const slide = slides[index];
  const isPhoto = slide?.kind === 'photo';
  const attribution = isPhoto ? slide.attribution : undefined;
  useAnnouncement(
    isPhoto ? t('photos.position', { position: index + 1, total: countPhotos(slides) }) : null,
  );

  return (
    <>
      <View className="absolute right-4 mt-3" style={{ top: insets.top }}>
        <IconButton icon="close" label={t('photos.close')} onPress={goBack} />
      </View>
      <View
        className="absolute bottom-0 left-0 right-0 bg-scrimTranslucent px-5"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-4">
          {attribution?.authors.map(({ name, url }) => (
            <ExternalLink
              key={name}
              label={t('photos.credit', { name })}
              url={url}
              color="onScrim"
            />
          ))}
          {attribution?.sourceUrl ? (
            <ExternalLink label={t('photos.source')} url={attribution.sourceUrl} color="onScrim" />
          ) : null}
        </View>
        <View className="flex-row items-center justify-between py-3">
          <IconButton
            icon="chevron-back"
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <View>
            <PhotoCounter slides={slides} index={index} />
          </View>
          <IconButton
            icon="chevron-forward"
            label={t('photos.next')}
            disabled={index >= slides.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
      </View>
    </>
  );
}

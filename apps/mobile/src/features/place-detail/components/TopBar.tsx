import type { Place } from '@hereabouts/shared/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../../components/screen/BackButton';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { buildPlaceUrl } from '../../../utils/mapUrls';

interface TopBarProps {
  place: Place;
  /** Once the photos have scrolled away, the bar gains a background and the place's name. */
  isOpaque: boolean;
}

export function TopBar({ place, isOpaque }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const { shareText } = useSystemActions();
  const insets = useSafeAreaInsets();
  return (
    <View className="absolute left-0 right-0 top-0 z-10">
      {isOpaque && <View className="absolute inset-0 border-b border-border bg-background" />}
      {/* Keeps the status bar legible over any photo. */}
      <View className="bg-background opacity-60" style={{ height: insets.top }} />
      <View className="flex-row items-center gap-3 px-4 py-2">
        <BackButton />
        <Text aria-hidden variant="headline" numberOfLines={1} className="flex-1">
          {isOpaque && place.name}
        </Text>
        <IconButton
          icon="share-outline"
          label={t('place.share')}
          onPress={() => shareText(`${place.name}\n${buildPlaceUrl(place)}`)}
        />
      </View>
    </View>
  );
}

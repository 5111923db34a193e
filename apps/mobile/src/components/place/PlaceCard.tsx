import type { Place } from '@hereabouts/shared/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBuildPhotoUrl } from '../../hooks/useBuildPhotoUrl';
import { joinWithCommas, joinWithDots } from '../../utils/text';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getCategoryIcon } from './categoryIcons';
import { Photo } from './Photo';
import { RatingLabel } from './RatingLabel';
import { usePlaceLabels } from './usePlaceLabels';

interface PlaceCardProps {
  place: Place;
  /** Appended to the type and price. */
  subtitle?: string;
  badge: ReactNode;
  children: ReactNode;
  /** What `badge` and `children` show, in words. It ends the card's accessible name. */
  spokenText: string;
  /** A control on the photo. */
  action?: ReactNode;
  /** Controls below the text. */
  footer?: ReactNode;
  onPress: () => void;
}

export function PlaceCard({
  place,
  subtitle,
  badge,
  children,
  spokenText,
  action,
  footer,
  onPress,
}: PlaceCardProps): ReactNode {
  const labels = usePlaceLabels(place);
  const buildPhotoUrl = useBuildPhotoUrl();
  const [coverPhotoRef] = place.photoRefs;
  return (
    <Card>
      <Touchable
        label={joinWithCommas(place.name, labels.spokenText, subtitle, spokenText)}
        onPress={onPress}
      >
        <View className="min-h-44 bg-border p-3 pr-16">
          <Photo
            uri={coverPhotoRef && buildPhotoUrl(coverPhotoRef)}
            placeholderIcon={getCategoryIcon(place.categories[0])}
          />
          {badge}
        </View>
        <View className="gap-1.5 px-4 pb-4 pt-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="headline">{place.name}</Text>
            <RatingLabel place={place} />
          </View>
          <Text variant="label" color="textMuted">
            {joinWithDots(labels.typeAndPrice, subtitle)}
          </Text>
          {children}
        </View>
      </Touchable>
      {/* VoiceOver cannot reach a control nested in another, so these are siblings. */}
      <View className="absolute right-3 top-3">{action}</View>
      {footer}
    </Card>
  );
}

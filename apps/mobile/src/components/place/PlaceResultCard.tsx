import type { Place } from '@hereabouts/shared/contract';
import { type ComponentType, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { openPlace } from '../../utils/navigation';
import { joinWithCommas } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { PlaceCard } from './PlaceCard';
import { usePlaceStatus } from './usePlaceStatus';
import { type Origin, useTravelSummary } from './useTravelSummary';

interface PlaceResultCardProps {
  place: Place;
  origin: Origin | null;
  /** A component rather than an element, which would defeat the memoization. */
  Action: ComponentType<{ place: Place }>;
}

/** A search result with its live status, distance and arrival warning. */
export const PlaceResultCard = memo(function PlaceResultCard({
  place,
  origin,
  Action,
}: PlaceResultCardProps): ReactNode {
  const status = usePlaceStatus(place);
  const travel = useTravelSummary(place, origin);
  return (
    <PlaceCard
      place={place}
      badge={<Badge label={status.label} tone={status.tone} hasDot />}
      spokenText={joinWithCommas(
        travel?.text,
        status.spokenLabel,
        status.nextChange,
        travel?.arrivalNotice?.message,
      )}
      action={<Action place={place} />}
      onPress={() => openPlace(place.id)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {travel && (
          <View className="max-w-full flex-row items-center gap-1">
            <Icon name={travel.icon} color="primary" size={16} />
            <Text variant="label" color="primary" isBold>
              {travel.text}
            </Text>
          </View>
        )}
        <Text variant="label" color="textMuted">
          {status.nextChange}
        </Text>
      </View>
      {travel?.arrivalNotice && <Banner {...travel.arrivalNotice} isSilent />}
    </PlaceCard>
  );
});

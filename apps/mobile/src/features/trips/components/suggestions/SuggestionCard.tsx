import type { Place } from '@hereabouts/shared/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceCard } from '../../../../components/place/PlaceCard';
import { Badge } from '../../../../components/ui/Badge';
import { Button } from '../../../../components/ui/Button';
import { openPlace } from '../../../../utils/navigation';
import { joinWithCommas } from '../../../../utils/text';
import { useOpenDayBadges } from '../../hooks/useOpenDayBadges';
import type { DateRange } from '../../model/tripDates';
import { SaveToTripButton } from '../SaveToTripButton';
import { SuggestionReviews } from './SuggestionReviews';

// It takes parts of the trip, because the trip itself changes with every place that is saved.
interface SuggestionCardProps extends DateRange {
  tripId: string;
  distanceText: string;
  place: Place;
  reason: string;
  isExpanded: boolean;
  onToggleExpanded: (placeId: string) => void;
}

export const SuggestionCard = memo(function SuggestionCard({
  tripId,
  startDate,
  endDate,
  distanceText,
  place,
  reason,
  isExpanded,
  onToggleExpanded,
}: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const openDays = useOpenDayBadges(place, { startDate, endDate });
  const reviewsLabel = t(isExpanded ? 'reviews.hide' : 'reviews.title');

  return (
    <PlaceCard
      place={place}
      subtitle={distanceText}
      badge={<Badge tone="primary" label={reason} />}
      spokenText={joinWithCommas(reason, openDays.spokenText)}
      onPress={() => openPlace(place.id, tripId)}
      footer={
        <>
          <View className="flex-row flex-wrap gap-2 px-4 pb-4">
            <Button
              isCompact
              tone="primary"
              icon={isExpanded ? 'chevron-up' : 'chevron-down'}
              label={reviewsLabel}
              aria-label={joinWithCommas(reviewsLabel, place.name)}
              aria-expanded={isExpanded}
              onPress={() => onToggleExpanded(place.id)}
              className="grow"
            />
            <SaveToTripButton tripId={tripId} place={place} />
          </View>
          {isExpanded && <SuggestionReviews placeId={place.id} />}
        </>
      }
    >
      <View className="mt-1 flex-row flex-wrap gap-1.5">
        {openDays.badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
    </PlaceCard>
  );
});

import type { Place } from '@hereabouts/shared/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlaceCard } from '../../../../components/place/PlaceCard';
import { Badge } from '../../../../components/ui/Badge';
import { Button } from '../../../../components/ui/Button';
import type { Trip } from '../../../../stores/tripsStore';
import { openPlace } from '../../../../utils/navigation';
import { joinWithCommas } from '../../../../utils/text';
import { useOpenDayBadges } from '../../hooks/useOpenDayBadges';
import { useTripFormatters } from '../../hooks/useTripFormatters';
import { SaveToTripButton } from '../SaveToTripButton';
import { SuggestionReviews } from './SuggestionReviews';

interface SuggestionCardProps {
  trip: Trip;
  place: Place;
  reason: string;
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

export function SuggestionCard({
  trip,
  place,
  reason,
  isExpanded,
  onToggleExpanded,
}: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTripDistance } = useTripFormatters();
  const openDays = useOpenDayBadges(place, trip);
  const reviewsLabel = t(isExpanded ? 'reviews.hide' : 'reviews.title');

  return (
    <PlaceCard
      place={place}
      subtitle={formatTripDistance(trip, place)}
      badge={<Badge tone="primary" label={reason} />}
      spokenText={joinWithCommas(reason, openDays.spokenText)}
      onPress={() => openPlace(place.id, trip.id)}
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
              onPress={onToggleExpanded}
              className="grow"
            />
            <SaveToTripButton trip={trip} place={place} />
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
}

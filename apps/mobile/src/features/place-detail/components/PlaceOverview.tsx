import type { Place } from '@hereabouts/shared/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RatingLabel } from '../../../components/place/RatingLabel';
import { usePlaceLabels } from '../../../components/place/usePlaceLabels';
import { usePlaceStatus } from '../../../components/place/usePlaceStatus';
import { useTravelSummary } from '../../../components/place/useTravelSummary';
import { Badge } from '../../../components/ui/Badge';
import { Banner } from '../../../components/ui/Banner';
import { Text } from '../../../components/ui/Text';
import type { Trip } from '../../../stores/tripsStore';
import { useActiveLocation } from '../../location/hooks/useActiveLocation';
import { useTripFormatters } from '../../trips/hooks/useTripFormatters';

export function PlaceOverview({
  place,
  trip,
}: {
  place: Place;
  trip: Trip | undefined;
}): ReactNode {
  const labels = usePlaceLabels(place);
  const status = usePlaceStatus(place);
  const { origin } = useActiveLocation();
  const travel = useTravelSummary(place, trip ? null : origin);
  const { formatTripDistance } = useTripFormatters();

  return (
    <View className="gap-2">
      <Text role="heading" variant="display">
        {place.name}
      </Text>
      {labels.spokenText !== '' && (
        <View
          accessible
          role="group"
          aria-label={labels.spokenText}
          className="flex-row flex-wrap items-center gap-x-3"
        >
          <RatingLabel place={place} />
          <Text variant="label" color="textMuted">
            {labels.typeAndPrice}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge label={status.sentence} tone={status.tone} hasDot />
        <Text variant="label" color="textMuted">
          {trip ? formatTripDistance(trip, place) : travel?.text}
        </Text>
      </View>
      {travel?.arrivalNotice && <Banner {...travel.arrivalNotice} isSilent />}
    </View>
  );
}

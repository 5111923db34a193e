import type { Place } from '@hereabouts/shared/contract';
import { calculateDistanceM } from '@hereabouts/shared/geo';
import type { ReactNode } from 'react';
import { MapCard } from '../../../../components/place/MapCard';
import type { Trip } from '../../../../stores/tripsStore';
import { useTheme } from '../../../../theme/ThemeProvider';
import { openPlace } from '../../../../utils/navigation';

const MIN_RADIUS_M = 500;

export function SuggestionMap({ trip, places }: { trip: Trip; places: Place[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <MapCard
      center={{ lat: trip.lat, lng: trip.lng }}
      radiusM={Math.max(MIN_RADIUS_M, ...places.map((place) => calculateDistanceM(trip, place)))}
      pins={places.map(({ id, name, lat, lng }) => ({
        id,
        lat,
        lng,
        label: name,
        color: trip.savedPlaceIds.includes(id) ? colors.star : colors.primary,
      }))}
      showsUserLocation={false}
      onPinPress={(placeId) => openPlace(placeId, trip.id)}
    />
  );
}

import type { Place } from '@hereabouts/shared/contract';
import { calculateDistanceM } from '@hereabouts/shared/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCard } from '../../../../components/place/MapCard';
import type { Trip } from '../../../../stores/tripsStore';
import { useTheme } from '../../../../theme/ThemeProvider';
import { openPlace } from '../../../../utils/navigation';
import { joinWithCommas } from '../../../../utils/text';

const MIN_RADIUS_M = 500;

export function SuggestionMap({ trip, places }: { trip: Trip; places: Place[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pins = places.map(({ id, name, lat, lng }) => {
    const isSaved = trip.savedPlaceIds.includes(id);
    const label = joinWithCommas(name, isSaved && t('trips.placeSaved'));
    return { id, lat, lng, label, color: isSaved ? colors.star : colors.primary };
  });
  return (
    <MapCard
      center={{ lat: trip.lat, lng: trip.lng }}
      radiusM={Math.max(MIN_RADIUS_M, ...places.map((place) => calculateDistanceM(trip, place)))}
      pins={pins}
      showsUserLocation={false}
      onPinPress={(placeId) => openPlace(placeId, trip.id)}
    />
  );
}

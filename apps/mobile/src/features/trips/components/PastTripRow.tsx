import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThumbnailRow } from '../../../components/place/ThumbnailRow';
import { Card } from '../../../components/ui/Card';
import { useBuildPhotoUrl } from '../../../hooks/useBuildPhotoUrl';
import type { Trip } from '../../../stores/tripsStore';
import { joinWithDots } from '../../../utils/text';
import { useTripFormatters } from '../hooks/useTripFormatters';

export function PastTripRow({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const buildPhotoUrl = useBuildPhotoUrl();
  const { formatDateRange } = useTripFormatters();
  return (
    <Card>
      <ThumbnailRow
        title={trip.destinationName}
        subtitle={joinWithDots(
          formatDateRange(trip),
          t('common.placeCount', { count: trip.savedPlaceIds.length }),
        )}
        photoUri={trip.coverPhotoRef ? buildPhotoUrl(trip.coverPhotoRef) : undefined}
        placeholderIcon="airplane-outline"
        onPress={() => router.navigate(`/trip/${trip.id}`)}
      />
    </Card>
  );
}

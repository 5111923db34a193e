import { countDaysBetween } from '@hereabouts/shared/calendar';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../../../components/place/Photo';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useBuildPhotoUrl } from '../../../hooks/useBuildPhotoUrl';
import { useNow } from '../../../hooks/useNow';
import type { Trip } from '../../../stores/tripsStore';
import { useTheme } from '../../../theme/ThemeProvider';
import { joinWithCommas, joinWithDots } from '../../../utils/text';
import { useTripFormatters } from '../hooks/useTripFormatters';
import { countTripDays, getDestinationDate } from '../model/tripDates';

function useCountdown(trip: Trip): string {
  const { t } = useTranslation();
  const daysUntilStart = countDaysBetween(getDestinationDate(trip, useNow()), trip.startDate);
  if (daysUntilStart <= 0) {
    return t('trips.progress', { day: 1 - daysUntilStart, total: countTripDays(trip) });
  }
  return daysUntilStart === 1
    ? t('dates.tomorrow')
    : t('trips.countdown', { count: daysUntilStart });
}

/** A trip that is under way or upcoming. */
export function TripCard({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const buildPhotoUrl = useBuildPhotoUrl();
  const countdown = useCountdown(trip);
  const dateRange = useTripFormatters().formatDateRange(trip);
  const counts = [
    t('trips.dayCount', { count: countTripDays(trip) }),
    t('common.placeCount', { count: trip.savedPlaceIds.length }),
  ];

  return (
    <Card>
      <Touchable
        label={joinWithCommas(trip.destinationName, countdown, dateRange, ...counts)}
        onPress={() => router.navigate(`/trip/${trip.id}`)}
      >
        <View className="min-h-40 justify-between gap-8 p-3">
          <LinearGradient
            colors={[colors.coverGradientStart, colors.coverGradientEnd]}
            start={[0, 0]}
            end={[1, 1]}
            style={StyleSheet.absoluteFill}
          />
          <Photo uri={trip.coverPhotoRef ? buildPhotoUrl(trip.coverPhotoRef) : undefined} />
          <LinearGradient
            colors={['transparent', colors.scrimTranslucent]}
            locations={[0.35, 0.9]}
            style={StyleSheet.absoluteFill}
          />
          <Badge tone="primary" label={countdown} />
          <Text variant="display" color="onScrim" className="px-1">
            {trip.destinationName}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-1.5 p-4">
          <Icon name="calendar-outline" color="primary" size={16} />
          <Text variant="label" isBold className="grow">
            {dateRange}
          </Text>
          <Text variant="label" color="textMuted">
            {joinWithDots(...counts)}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

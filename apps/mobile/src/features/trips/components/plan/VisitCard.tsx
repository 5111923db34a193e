import { calculateDistanceM } from '@hereabouts/shared/geo';
import { getDayHours } from '@hereabouts/shared/opening-hours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../components/ui/Icon';
import { ReorderButtons } from '../../../../components/ui/ReorderButtons';
import { Text } from '../../../../components/ui/Text';
import { useLocale } from '../../../../i18n/LocaleProvider';
import type { Trip } from '../../../../stores/tripsStore';
import { joinWithDots } from '../../../../utils/text';
import { useUpdateTrip } from '../../hooks/useTrip';
import type { PlanRow } from '../../model/planRows';
import { swapVisits } from '../../model/visits';
import { ClosedDayWarning } from './ClosedDayWarning';
import { PlanPlaceCard } from './PlanPlaceCard';

interface VisitCardProps {
  trip: Trip;
  row: Extract<PlanRow, { kind: 'visit' }>;
  onChooseDays: () => void;
}

export function VisitCard({
  trip,
  row: { stop, previousStop, nextStop },
  onChooseDays,
}: VisitCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayHours, formatDistance } = useLocale();
  const updateTrip = useUpdateTrip(trip.id);
  const { visit, place } = stop;
  const hours = getDayHours(place, visit.date);

  return (
    <View className="gap-3">
      {previousStop && (
        <View className="flex-row items-center gap-2 pl-9">
          <Icon name="ellipsis-vertical" color="textMuted" size={14} />
          <Text variant="caption" color="textMuted">
            {t('trips.distanceFromPlace', {
              distance: formatDistance(calculateDistanceM(previousStop.place, place)),
              name: previousStop.place.name,
            })}
          </Text>
        </View>
      )}
      <PlanPlaceCard
        tripId={trip.id}
        place={place}
        subtitle={joinWithDots(formatDayHours(hours), hours.isSpecial && t('hours.holiday'))}
        warning={hours.state === 'closed' && <ClosedDayWarning trip={trip} stop={stop} />}
        controls={
          <ReorderButtons
            name={place.name}
            previousItem={previousStop}
            nextItem={nextStop}
            onSwap={(adjacentStop) =>
              updateTrip((current) => swapVisits(current, visit, adjacentStop.visit))
            }
          />
        }
        onChooseDays={onChooseDays}
      />
    </View>
  );
}

import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../../components/screen/ListScreen';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { Section } from '../../../../components/ui/Section';
import type { PlaceSummary } from '../../../../stores/placeSummary';
import { useTripFormatters } from '../../hooks/useTripFormatters';
import { buildPlan } from '../../model/plan';
import { listPlanRows, type PlanRow } from '../../model/planRows';
import { RegularHoursNote } from '../RegularHoursNote';
import type { TripTabProps } from '../TripTabProps';
import { ChooseDaysSheet } from './ChooseDaysSheet';
import { DayHeading } from './DayHeading';
import { PlanPlaceCard } from './PlanPlaceCard';
import { VisitCard } from './VisitCard';

interface PlanTabProps extends TripTabProps {
  onBrowseSuggestions: () => void;
}

export function PlanTab({ trip, query, header, onBrowseSuggestions }: PlanTabProps): ReactNode {
  const { t } = useTranslation();
  const { formatTripDistance } = useTripFormatters();
  const [selectedPlace, setSelectedPlace] = useState<PlaceSummary | null>(null);
  const plan = useMemo(() => buildPlan(trip, query.data), [trip, query.data]);
  const scheduledPlaces = plan.days.flatMap(({ stops }) => stops.map(({ place }) => place));

  function renderRow({ item: row }: { item: PlanRow }): ReactElement {
    switch (row.kind) {
      case 'day':
        return <DayHeading row={row} />;
      case 'visit':
        return (
          <VisitCard trip={trip} row={row} onChooseDays={() => setSelectedPlace(row.stop.place)} />
        );
      case 'unscheduledHeading':
        return <Section title={t('plan.unscheduled')} />;
      case 'unscheduledPlace':
        return (
          <PlanPlaceCard
            tripId={trip.id}
            place={row.place}
            subtitle={formatTripDistance(trip, row.place)}
            onChooseDays={() => setSelectedPlace(row.place)}
          />
        );
    }
  }

  return (
    <>
      <ListScreen
        header={
          <>
            {header}
            <RegularHoursNote trip={trip} places={scheduledPlaces} />
          </>
        }
        data={trip.savedPlaceIds.length > 0 ? listPlanRows(plan) : []}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState
            icon="calendar-outline"
            title={t('plan.empty.title')}
            message={t('plan.empty.message')}
            action={{ label: t('plan.empty.action'), onPress: onBrowseSuggestions }}
          />
        }
      />
      {selectedPlace && (
        <ChooseDaysSheet trip={trip} place={selectedPlace} onClose={() => setSelectedPlace(null)} />
      )}
    </>
  );
}

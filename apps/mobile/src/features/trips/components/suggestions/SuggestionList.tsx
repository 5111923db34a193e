import type { Place } from '@hereabouts/shared/contract';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { ProviderAttribution } from '../../../../components/place/ProviderAttribution';
import { ListScreen } from '../../../../components/screen/ListScreen';
import type { Trip } from '../../../../stores/tripsStore';
import { useTripFormatters } from '../../hooks/useTripFormatters';
import { SuggestionCard } from './SuggestionCard';

interface SuggestionListProps {
  trip: Trip;
  header: ReactNode;
  suggestions: { place: Place; reason: string }[];
  /** Shown instead of the rows when `suggestions` is empty. */
  fallback: ReactElement | null;
}

export function SuggestionList({
  trip,
  header,
  suggestions,
  fallback,
}: SuggestionListProps): ReactNode {
  // Rows are recycled, so they cannot hold this state themselves.
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>({});
  const toggleExpanded = useCallback(
    (placeId: string) =>
      setIsExpandedById((current) => ({ ...current, [placeId]: !current[placeId] })),
    [],
  );
  const { formatTripDistance } = useTripFormatters();

  return (
    <ListScreen
      header={header}
      data={suggestions}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item: { place, reason } }) => (
        <SuggestionCard
          tripId={trip.id}
          startDate={trip.startDate}
          endDate={trip.endDate}
          distanceText={formatTripDistance(trip, place)}
          place={place}
          reason={reason}
          isExpanded={isExpandedById[place.id] ?? false}
          onToggleExpanded={toggleExpanded}
        />
      )}
      ListEmptyComponent={fallback}
      ListFooterComponent={<ProviderAttribution places={suggestions.map(({ place }) => place)} />}
    />
  );
}

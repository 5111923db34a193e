import type { Place } from '@hereabouts/shared/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ProviderAttribution } from '../../../../components/place/ProviderAttribution';
import { ListScreen } from '../../../../components/screen/ListScreen';
import type { Trip } from '../../../../stores/tripsStore';
import { SuggestionCard } from './SuggestionCard';

interface SuggestionListProps {
  trip: Trip;
  header: ReactNode;
  suggestions: { place: Place; reason: string }[];
  /** Shown instead of the rows when `suggestions` is empty. */
  fallback: ReactElement;
}

export function SuggestionList({
  trip,
  header,
  suggestions,
  fallback,
}: SuggestionListProps): ReactNode {
  // Rows are recycled, so they cannot hold this state themselves.
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>({});
  return (
    <ListScreen
      header={header}
      data={suggestions}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item: { place, reason } }) => (
        <SuggestionCard
          trip={trip}
          place={place}
          reason={reason}
          isExpanded={isExpandedById[place.id] ?? false}
          onToggleExpanded={() =>
            setIsExpandedById({ ...isExpandedById, [place.id]: !isExpandedById[place.id] })
          }
        />
      )}
      ListEmptyComponent={fallback}
      ListFooterComponent={<ProviderAttribution places={suggestions.map(({ place }) => place)} />}
    />
  );
}

import type { Destination } from '@hereabouts/shared/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryError } from '../../../components/place/QueryError';
import { ActionRow } from '../../../components/rows/ActionRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Banner } from '../../../components/ui/Banner';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useGeocodeQuery } from '../../../queries/useGeocodeQuery';

interface DestinationResultsProps {
  query: string;
  onSelect: (destination: Destination) => void;
}

export function DestinationResults({ query, onSelect }: DestinationResultsProps): ReactNode {
  const { t } = useTranslation();
  const geocodeQuery = useGeocodeQuery(query);
  const destinations = geocodeQuery.data;
  useAnnouncement(
    destinations?.length ? t('common.placeCount', { count: destinations.length }) : null,
  );

  if (!destinations) {
    return geocodeQuery.isError ? (
      <QueryError query={geocodeQuery} variant="banner" />
    ) : (
      <Skeleton />
    );
  }
  if (destinations.length === 0) {
    return <Banner tone="neutral" icon="search" message={t('location.noResults', { query })} />;
  }
  return (
    <RowGroup>
      {destinations.map((destination, index) => (
        <ActionRow
          key={index}
          icon="location-outline"
          title={destination.name}
          subtitle={destination.formattedAddress}
          onPress={() => onSelect(destination)}
        />
      ))}
    </RowGroup>
  );
}

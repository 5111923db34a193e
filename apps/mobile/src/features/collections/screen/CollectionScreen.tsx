import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/screen/ListScreen';
import { NotFoundScreen } from '../../../components/screen/NotFoundScreen';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Section } from '../../../components/ui/Section';
import { useExploreNearbyAction } from '../../../hooks/useExploreNearbyAction';
import { useSavedPlaces } from '../../../hooks/useSavedPlaces';
import { CollectionMenu } from '../components/CollectionMenu';
import { CollectionPlaceCard } from '../components/CollectionPlaceCard';
import { RouteButton } from '../components/RouteButton';
import { useCollection } from '../hooks/useCollections';

export function CollectionScreen({ collectionId }: { collectionId: string }): ReactNode {
  const { t } = useTranslation();
  const exploreNearbyAction = useExploreNearbyAction();
  const collection = useCollection(collectionId);
  const savedPlaces = useSavedPlaces();
  if (!collection) {
    return <NotFoundScreen />;
  }

  const placesById = new Map(savedPlaces.map(({ place }) => [place.id, place]));
  const places = collection.placeIds.flatMap((placeId) => placesById.get(placeId) ?? []);
  return (
    <ListScreen
      header={
        <>
          <ScreenHeader
            title={collection.name}
            hasBackButton
            accessory={<CollectionMenu collection={collection} />}
          />
          <Section
            title={t('common.placeCount', { count: places.length })}
            accessory={<RouteButton routeName={collection.name} stops={places} />}
          />
        </>
      }
      data={places}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CollectionPlaceCard
          collection={collection}
          place={item}
          previousPlaceId={places[index - 1]?.id}
          nextPlaceId={places[index + 1]?.id}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="albums-outline"
          title={t('collections.empty.title')}
          message={t('collections.empty.message')}
          action={exploreNearbyAction}
        />
      }
    />
  );
}

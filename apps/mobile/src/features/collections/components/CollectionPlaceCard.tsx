import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { ReorderButtons } from '../../../components/ui/ReorderButtons';
import { type Collection, updateCollection } from '../../../stores/collectionsStore';
import type { PlaceSummary } from '../../../stores/placeSummary';
import { useStores } from '../../../stores/StoresContext';
import { swapItems } from '../../../utils/arrays';
import { SavedPlaceRow } from '../../offline/components/SavedPlaceRow';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';

interface CollectionPlaceCardProps {
  collection: Collection;
  place: PlaceSummary;
  previousPlaceId: string | undefined;
  nextPlaceId: string | undefined;
}

export function CollectionPlaceCard({
  collection,
  place,
  previousPlaceId,
  nextPlaceId,
}: CollectionPlaceCardProps): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const { runIfUnlocked } = useFeatureGate('collections');

  function setPlaceIds(placeIds: string[]): void {
    runIfUnlocked(() => updateCollection(stores.collections, collection.id, { placeIds }));
  }

  return (
    <Card>
      <SavedPlaceRow place={place} origin={null} />
      <View className="flex-row justify-end border-t border-border px-2">
        <ReorderButtons
          name={place.name}
          previousItem={previousPlaceId}
          nextItem={nextPlaceId}
          onSwap={(adjacentId) => setPlaceIds(swapItems(collection.placeIds, place.id, adjacentId))}
        />
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('collections.removePlace', { name: place.name })}
          onPress={() => setPlaceIds(collection.placeIds.filter((id) => id !== place.id))}
        />
      </View>
    </Card>
  );
}

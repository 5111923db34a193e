import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/overlay/Sheet';
import { ActionRow } from '../../../components/rows/ActionRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SelectableRow } from '../../../components/rows/SelectableRow';
import { type Collection, updateCollection } from '../../../stores/collectionsStore';
import { useStores } from '../../../stores/StoresContext';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';
import { useCollections } from '../hooks/useCollections';

interface AddToCollectionRowProps {
  placeId: string;
  /** Collections hold saved places, so adding a place to one saves it. */
  ensureSaved: () => void;
}

export function AddToCollectionRow({ placeId, ensureSaved }: AddToCollectionRowProps): ReactNode {
  const { t } = useTranslation();
  const store = useStores().collections;
  const collections = useCollections();
  const { isLocked, runIfUnlocked } = useFeatureGate('collections');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function toggleMembership({ id, placeIds }: Collection): void {
    if (placeIds.includes(placeId)) {
      updateCollection(store, id, {
        placeIds: placeIds.filter((memberId) => memberId !== placeId),
      });
    } else {
      ensureSaved();
      updateCollection(store, id, { placeIds: [...placeIds, placeId] });
    }
  }

  function openNewCollection(): void {
    ensureSaved();
    setIsSheetOpen(false);
    router.navigate({ pathname: '/collection/new', params: { placeId } });
  }

  return (
    <>
      <ActionRow
        icon="albums-outline"
        title={t('collections.addPlace')}
        isLocked={isLocked}
        onPress={() => runIfUnlocked(() => setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <Sheet title={t('collections.addPlace')} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {collections.map((collection) => (
              <SelectableRow
                key={collection.id}
                role="checkbox"
                icon="albums-outline"
                title={collection.name}
                isSelected={collection.placeIds.includes(placeId)}
                onPress={() => toggleMembership(collection)}
              />
            ))}
            <ActionRow icon="add" title={t('collections.new')} onPress={openNewCollection} />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

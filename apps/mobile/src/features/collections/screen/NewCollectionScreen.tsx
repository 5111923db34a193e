import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addCollection } from '../../../stores/collectionsStore';
import { useStores } from '../../../stores/StoresContext';
import { CollectionNameForm } from '../components/CollectionNameForm';

/** `placeId` is a saved place that becomes the collection's first member. */
export function NewCollectionScreen({ placeId }: { placeId?: string }): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();

  function createCollection(name: string): void {
    addCollection(stores.collections, {
      id: randomUUID(),
      name,
      createdAt: new Date().toISOString(),
      placeIds: placeId ? [placeId] : [],
    });
  }

  return (
    <CollectionNameForm title={t('collections.new')} initialName="" onSubmit={createCollection} />
  );
}

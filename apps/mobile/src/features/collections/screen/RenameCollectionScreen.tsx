import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '../../../components/screen/NotFoundScreen';
import { updateCollection } from '../../../stores/collectionsStore';
import { useStores } from '../../../stores/StoresContext';
import { CollectionNameForm } from '../components/CollectionNameForm';
import { useCollection } from '../hooks/useCollections';

export function RenameCollectionScreen({ collectionId }: { collectionId: string }): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const collection = useCollection(collectionId);
  if (!collection) {
    return <NotFoundScreen />;
  }
  return (
    <CollectionNameForm
      title={t('collections.rename')}
      initialName={collection.name}
      onSubmit={(name) => updateCollection(stores.collections, collectionId, { name })}
    />
  );
}

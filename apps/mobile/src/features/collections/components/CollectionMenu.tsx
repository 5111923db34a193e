import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/overlay/ConfirmSheet';
import { MenuButton } from '../../../components/overlay/MenuButton';
import { type Collection, deleteCollection } from '../../../stores/collectionsStore';
import { useStores } from '../../../stores/StoresContext';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';

export function CollectionMenu({
  collection: { id, name },
}: {
  collection: Collection;
}): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const { runIfUnlocked } = useFeatureGate('collections');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function confirmDeletion(): void {
    router.dismissTo('/saved');
    deleteCollection(stores.collections, id);
  }

  return (
    <>
      <MenuButton
        label={t('collections.options')}
        items={[
          {
            title: t('collections.rename'),
            icon: 'pencil-outline',
            onPress: () => runIfUnlocked(() => router.navigate(`/collection/${id}/rename`)),
          },
          {
            title: t('collections.delete'),
            icon: 'trash-outline',
            tone: 'danger',
            onPress: () => runIfUnlocked(() => setIsConfirmingDeletion(true)),
          },
        ]}
      />
      {isConfirmingDeletion && (
        <ConfirmSheet
          isDestructive
          title={t('collections.confirmDelete.title', { name })}
          message={t('collections.confirmDelete.message')}
          confirmLabel={t('common.delete')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

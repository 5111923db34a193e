import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Toast } from '../../../components/overlay/Toast';
import { useStores } from '../../../stores/StoresContext';
import {
  listPendingRemovals,
  purgeRemovals,
  UNDO_TIMEOUT_MS,
  undoRemoval,
} from '../model/removals';

/** Each pending removal has its own toast, and becomes final when that toast is dismissed. */
export function UndoToasts(): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const { savedPlaces } = useStore(stores.savedPlaces);
  return listPendingRemovals(savedPlaces).map((removal) => (
    <Toast
      key={removal.id}
      message={t('common.removed', { name: removal.place.name })}
      action={{ label: t('common.undo'), onPress: () => undoRemoval(stores, removal.placeId) }}
      durationMs={UNDO_TIMEOUT_MS}
      onDismiss={() => purgeRemovals(stores, [removal])}
    />
  ));
}

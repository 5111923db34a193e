import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/overlay/ConfirmSheet';
import { Button } from '../../../components/ui/Button';
import { deleteInvite } from '../../../stores/invitesStore';
import { useStores } from '../../../stores/StoresContext';

export function DeleteDraftButton({ inviteId }: { inviteId: string }): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    router.dismissTo('/invites');
    deleteInvite(stores.invites, inviteId);
  }

  return (
    <>
      <Button
        tone="danger"
        label={t('invites.deleteDraft')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('invites.confirmDelete.title')}
          message={t('invites.confirmDelete.message')}
          confirmLabel={t('common.delete')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { NotFoundScreen } from '../../../components/screen/NotFoundScreen';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { ScrollScreen } from '../../../components/screen/ScrollScreen';
import { useStores } from '../../../stores/StoresContext';
import { DeleteDraftButton } from '../components/DeleteDraftButton';
import { InviteForm } from '../components/InviteForm';
import { SentInviteDetails } from '../components/SentInviteDetails';

export function InviteScreen({ inviteId }: { inviteId: string }): ReactNode {
  const { t } = useTranslation();
  const invite = useStore(useStores().invites, ({ invites }) =>
    invites.find(({ id }) => id === inviteId),
  );
  if (!invite) {
    return <NotFoundScreen />;
  }
  if (invite.status === 'draft') {
    return (
      <ScrollScreen>
        <ScreenHeader
          title={t('invites.status.draft')}
          subtitle={invite.place.name}
          hasBackButton
        />
        <InviteForm key={inviteId} draft={invite} />
        <DeleteDraftButton inviteId={inviteId} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <ScreenHeader title={t('invites.detailTitle')} hasBackButton />
      <SentInviteDetails invite={invite} />
    </ScrollScreen>
  );
}

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/overlay/ConfirmSheet';
import { Row } from '../../../components/rows/Row';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { type Invite, upsertInvite } from '../../../stores/invitesStore';
import { useStores } from '../../../stores/StoresContext';
import { openPlace } from '../../../utils/navigation';
import { InviteCard } from './InviteCard';
import { RecipientList } from './RecipientList';

/** An invite that was sent, and possibly cancelled since. */
export function SentInviteDetails({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <InviteCard invite={invite} onPress={() => openPlace(invite.placeId)} />
      {invite.note !== '' && (
        <Card>
          <Row icon="chatbubble-outline" title={invite.note} />
        </Card>
      )}
      <Section title={t('invites.recipients')}>
        <RecipientList recipients={invite.recipients} />
      </Section>
      {invite.status === 'sent' && (
        <Button tone="danger" label={t('invites.cancel')} onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('invites.confirmCancel.title')}
          message={t('invites.confirmCancel.message')}
          confirmLabel={t('invites.confirmCancel.confirm')}
          cancelLabel={t('invites.confirmCancel.cancel')}
          onConfirm={() => upsertInvite(stores.invites, { ...invite, status: 'cancelled' })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

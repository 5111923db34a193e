import type { PlaceHours } from '@hereabouts/shared/opening-hours';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/overlay/ConfirmSheet';
import { Button } from '../../../components/ui/Button';
import type { Invite } from '../../../stores/invitesStore';
import { useInviteForm } from '../hooks/useInviteForm';
import { NoteField } from './NoteField';
import { RecipientFields } from './RecipientFields';
import { StartFields } from './StartFields';

interface InviteFormProps {
  draft: Invite;
  /** A full place also has holiday hours, which the draft's summary lacks. */
  placeHours?: PlaceHours;
}

export function InviteForm({ draft, placeHours = draft.place }: InviteFormProps): ReactNode {
  const { t } = useTranslation();
  const { form, addTypedRecipients, sendInvite, isOutcomeUnknown, clearOutcome, markAsSent } =
    useInviteForm(draft);
  return (
    <FormProvider {...form}>
      <StartFields place={placeHours} />
      <RecipientFields onAddTyped={() => void addTypedRecipients()} />
      <NoteField />
      <Button icon="paper-plane-outline" label={t('invites.send')} onPress={sendInvite} />
      {isOutcomeUnknown && (
        <ConfirmSheet
          title={t('invites.confirmSent.title')}
          message={t('invites.confirmSent.message')}
          confirmLabel={t('invites.confirmSent.confirm')}
          cancelLabel={t('invites.confirmSent.cancel')}
          onConfirm={markAsSent}
          onClose={clearOutcome}
        />
      )}
    </FormProvider>
  );
}

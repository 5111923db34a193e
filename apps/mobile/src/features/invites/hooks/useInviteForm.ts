import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../hooks/useShowToast';
import { useSystemActions } from '../../../hooks/useSystemActions';
import { useLocale } from '../../../i18n/LocaleProvider';
import { useServices } from '../../../services/ServicesContext';
import { type Invite, upsertInvite } from '../../../stores/invitesStore';
import { useStores } from '../../../stores/StoresContext';
import { goBack } from '../../../utils/navigation';
import { applyFormValues, getFormValues, type InviteFormValues } from '../model/inviteForm';
import { formatInviteMessage, sendMessage } from '../model/inviteMessage';
import { mergeRecipients, parseRecipients } from '../model/recipients';

interface InviteFormState {
  form: UseFormReturn<InviteFormValues>;
  /** Moves the typed phone numbers and email addresses into the recipient list, if all are valid. */
  addTypedRecipients: () => Promise<void>;
  sendInvite: () => void;
  /** The OS did not report whether the message was sent, so the user must be asked. */
  isOutcomeUnknown: boolean;
  clearOutcome: () => void;
  markAsSent: () => void;
}

export function useInviteForm(draft: Invite): InviteFormState {
  const { t } = useTranslation();
  const formatters = useLocale();
  const { analytics, sharing } = useServices();
  const { runSystemAction } = useSystemActions();
  const stores = useStores();
  const showToast = useShowToast();
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);
  const form = useForm({ defaultValues: getFormValues(draft), mode: 'onChange' });

  // Every edit is saved, so leaving the screen or the app loses nothing.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => upsertInvite(stores.invites, applyFormValues(draft, values)),
      }),
    [form, stores, draft],
  );

  async function addTypedRecipients(): Promise<void> {
    if (await form.trigger('recipientText')) {
      const { recipients, recipientText } = form.getValues();
      form.setValue('recipientText', '');
      form.setValue(
        'recipients',
        mergeRecipients(recipients, parseRecipients(recipientText).recipients),
        { shouldValidate: true },
      );
    }
  }

  function markAsSent(): void {
    goBack();
    upsertInvite(stores.invites, { ...applyFormValues(draft, form.getValues()), status: 'sent' });
    analytics.trackEvent('invite_sent');
    showToast(t('invites.sent'));
  }

  async function validateAndSend(): Promise<void> {
    await addTypedRecipients();
    const invite = applyFormValues(draft, form.getValues());
    upsertInvite(stores.invites, invite);
    if (!(await form.trigger())) {
      return;
    }
    const outcome = await sendMessage(
      sharing,
      invite.recipients,
      formatInviteMessage(invite, t, formatters),
    );
    setIsOutcomeUnknown(outcome === 'unknown');
    if (outcome === 'sent') {
      markAsSent();
    }
  }

  return {
    form,
    addTypedRecipients,
    isOutcomeUnknown,
    markAsSent,
    sendInvite: () => runSystemAction(validateAndSend),
    clearOutcome: () => setIsOutcomeUnknown(false),
  };
}

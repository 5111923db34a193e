import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { useSystemActions } from '../../../hooks/useSystemActions';
import type { Contact } from '../../../services/interfaces/ContactsService';
import { useServices } from '../../../services/ServicesContext';
import { normalizeContact } from '../model/recipients';

export function ContactPickerButton({
  onPick,
}: {
  onPick: (recipient: Contact) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const { runSystemAction } = useSystemActions();
  const [warning, setWarning] = useState<string | null>(null);

  async function pickContact(): Promise<void> {
    const result = await contacts.pickContact();
    setWarning(result.status === 'denied' ? t('invites.errors.contactsDenied') : null);
    if (result.status !== 'picked') {
      return;
    }
    const recipient = normalizeContact(result.contact);
    if (recipient) {
      onPick(recipient);
    } else {
      setWarning(t('invites.errors.contactWithoutAddress'));
    }
  }

  return (
    <>
      <Button
        isCompact
        tone="primary"
        icon="people-outline"
        label={t('invites.pickContact')}
        onPress={() => runSystemAction(pickContact)}
      />
      {warning !== null && <Banner tone="warning" message={warning} />}
    </>
  );
}

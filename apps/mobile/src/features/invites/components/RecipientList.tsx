import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { IconButton } from '../../../components/ui/IconButton';
import type { Contact } from '../../../services/interfaces/ContactsService';
import { getRecipientAddress } from '../model/recipients';

interface RecipientListProps {
  recipients: Contact[];
  onRemove?: (index: number) => void;
}

export function RecipientList({ recipients, onRemove }: RecipientListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {recipients.map((recipient, index) => {
        const { name } = recipient;
        const address = getRecipientAddress(recipient);
        return (
          <Row
            key={address}
            icon="person-outline"
            title={name}
            subtitle={address === name ? undefined : address}
            accessory={
              onRemove && (
                <IconButton
                  icon="close"
                  label={t('invites.removeRecipient', { name })}
                  onPress={() => onRemove(index)}
                />
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}

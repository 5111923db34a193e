import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/ui/IconButton';
import type { InviteFormValues } from '../model/inviteForm';
import { mergeRecipients, parseRecipients } from '../model/recipients';
import { ContactPickerButton } from './ContactPickerButton';
import { RecipientList } from './RecipientList';

export function RecipientFields({ onAddTyped }: { onAddTyped: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useFormContext<InviteFormValues>();
  const recipients = useController({
    control,
    name: 'recipients',
    rules: { validate: ({ length }) => length > 0 || t('invites.errors.noRecipients') },
  });
  const recipientText = useController({
    control,
    name: 'recipientText',
    rules: {
      validate: (text) => {
        const { invalidEntry } = parseRecipients(text);
        return (
          invalidEntry === undefined || t('invites.errors.invalidRecipient', { text: invalidEntry })
        );
      },
    },
  });
  const recipientList = recipients.field.value;

  // A number is invalid until its last digits are typed, so typing does not validate.
  function changeText(text: string): void {
    setValue('recipientText', text);
    clearErrors(['recipientText', 'recipients']);
  }

  return (
    <>
      <TextField
        label={t('invites.recipients')}
        placeholder={t('invites.recipientPlaceholder')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        value={recipientText.field.value}
        error={(recipientText.fieldState.error ?? recipients.fieldState.error)?.message}
        onChangeText={changeText}
        onSubmitEditing={onAddTyped}
        accessory={
          <IconButton
            icon="add-circle"
            color="primary"
            label={t('invites.addRecipient')}
            onPress={onAddTyped}
          />
        }
      />
      <ContactPickerButton
        onPick={(recipient) =>
          recipients.field.onChange(mergeRecipients(recipientList, [recipient]))
        }
      />
      {recipientList.length > 0 && (
        <RecipientList
          recipients={recipientList}
          onRemove={(index) => recipients.field.onChange(recipientList.toSpliced(index, 1))}
        />
      )}
    </>
  );
}

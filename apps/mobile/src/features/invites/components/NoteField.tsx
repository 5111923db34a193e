import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form/TextField';
import { countCharacters } from '../../../utils/text';
import { type InviteFormValues, MAX_NOTE_LENGTH } from '../model/inviteForm';

export function NoteField(): ReactNode {
  const { t } = useTranslation();
  // The input has no `maxLength`, which would silently cut pasted text.
  const { field, fieldState } = useController<InviteFormValues, 'note'>({
    name: 'note',
    rules: {
      validate: (note) =>
        countCharacters(note) <= MAX_NOTE_LENGTH || t('errors.tooLong', { limit: MAX_NOTE_LENGTH }),
    },
  });
  return (
    <TextField
      multiline
      // The input grows instead, so that the screen scrolls its caret above the keyboard.
      scrollEnabled={false}
      label={t('invites.note')}
      hint={t('common.usage', { used: countCharacters(field.value), limit: MAX_NOTE_LENGTH })}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}

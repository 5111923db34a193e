import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form/TextField';
import { ScreenHeader } from '../../../components/screen/ScreenHeader';
import { ScrollScreen } from '../../../components/screen/ScrollScreen';
import { Button } from '../../../components/ui/Button';
import { goBack } from '../../../utils/navigation';
import { countCharacters } from '../../../utils/text';
import { useFeatureGate } from '../../subscription/hooks/useFeatureGate';

const MAX_NAME_LENGTH = 40;

interface CollectionNameFormProps {
  title: string;
  initialName: string;
  onSubmit: (name: string) => void;
}

export function CollectionNameForm({
  title,
  initialName,
  onSubmit,
}: CollectionNameFormProps): ReactNode {
  const { t } = useTranslation();
  const { runIfUnlocked } = useFeatureGate('collections');
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({
    control,
    name: 'name',
    rules: {
      validate: {
        required: (name) => name.trim() !== '' || t('collections.nameRequired'),
        maxLength: (name) =>
          countCharacters(name.trim()) <= MAX_NAME_LENGTH ||
          t('errors.tooLong', { limit: MAX_NAME_LENGTH }),
      },
    },
  });

  const isSubmitted = formState.isSubmitting || formState.isSubmitSuccessful;
  const saveName = handleSubmit(({ name }) => {
    onSubmit(name.trim());
    goBack();
  });
  const submitForm = (): void => runIfUnlocked(() => void saveName());

  return (
    <ScrollScreen>
      <ScreenHeader title={title} hasBackButton />
      <TextField
        autoFocus
        label={t('collections.name')}
        hint={t('common.usage', {
          used: countCharacters(field.value.trim()),
          limit: MAX_NAME_LENGTH,
        })}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
      />
      <Button label={t('common.save')} disabled={isSubmitted} onPress={submitForm} />
    </ScrollScreen>
  );
}

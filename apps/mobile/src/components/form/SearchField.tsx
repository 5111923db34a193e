import { MAX_QUERY_LENGTH } from '@hereabouts/shared/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isQueryTooLong } from '../../utils/searchQuery';
import { IconButton } from '../ui/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText, error, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      enterKeyHint="search"
      error={isQueryTooLong(value) ? t('errors.tooLong', { limit: MAX_QUERY_LENGTH }) : error}
      accessory={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('common.clearText')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

import type { Destination } from '@hereabouts/shared/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { FieldProps } from '../../../components/form/Field';
import { SearchField } from '../../../components/form/SearchField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { NamedLocation } from '../../../stores/settingsStore';
import { parseSearchQuery } from '../../../utils/searchQuery';
import { DestinationResults } from './DestinationResults';

const DEBOUNCE_MS = 400;

interface DestinationSearchProps extends FieldProps {
  /** The selected destination. Typing clears it. */
  value: NamedLocation | null;
  onChange: (destination: NamedLocation | null) => void;
}

export function DestinationSearch({
  value,
  onChange,
  ...fieldProps
}: DestinationSearchProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(parseSearchQuery(text), DEBOUNCE_MS);

  function handleChangeText(newText: string): void {
    setText(newText);
    onChange(null);
  }

  function handleSelect({ name, lat, lng, timezone }: Destination): void {
    Keyboard.dismiss();
    onChange({ name, lat, lng, timezone });
  }

  return (
    <View className="gap-3">
      <SearchField
        {...fieldProps}
        placeholder={t('location.searchPlaceholder')}
        value={value?.name ?? text}
        onChangeText={handleChangeText}
      />
      {!value && query !== null && <DestinationResults query={query} onSelect={handleSelect} />}
    </View>
  );
}

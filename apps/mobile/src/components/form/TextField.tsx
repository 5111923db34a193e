import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { getFontStyle } from '../../theme/fonts';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from '../ui/Icon';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  accessory?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const { language } = useLocale();
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View className="flex-1 flex-row items-center gap-2.5 pl-4 pr-1.5">
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-3 text-input outline-none ${inputProps.multiline ? 'min-h-24' : 'min-h-12'}`}
          style={{ color: colors.text, ...getFontStyle(language, false) }}
        />
        {accessory}
      </View>
    </Field>
  );
}

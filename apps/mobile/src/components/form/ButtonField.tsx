import type { ReactNode } from 'react';
import { joinWithCommas } from '../../utils/text';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Field, type FieldProps } from './Field';

interface ButtonFieldProps extends FieldProps {
  icon: IconName;
  /** Without a value, the label is shown as a placeholder. */
  value?: string;
  isExpanded?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker or a screen when pressed. */
export function ButtonField({
  icon,
  value,
  isExpanded,
  onPress,
  ...fieldProps
}: ButtonFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Touchable
        label={joinWithCommas(fieldProps.label, value)}
        aria-expanded={isExpanded}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-2.5 self-stretch px-4 py-3"
      >
        <Icon name={icon} color="textMuted" />
        <Text color={value ? 'text' : 'textMuted'}>{value ?? fieldProps.label}</Text>
      </Touchable>
    </Field>
  );
}

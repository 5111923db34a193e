import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Omit<RowProps, 'accessory'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View testID="switch-row" className="flex-row items-center pr-4">
      {/* Extends the touch target. A screen reader gets the text from the switch instead. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="flex-1 active:opacity-70"
      >
        <Row {...rowProps} />
      </Pressable>
      <View>
        <Switch
          aria-label={rowProps.title}
          accessibilityHint={rowProps.subtitle}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.outline }}
          thumbColor={colors.onScrim}
        />
      </View>
    </View>
  );
}

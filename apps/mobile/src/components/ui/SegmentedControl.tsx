import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { RadioGroupProps } from './RadioGroupProps';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An option with an icon shows it instead of its label. Segments wrap at large text sizes. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-card border border-border bg-surface p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`shrink items-center justify-center rounded-card px-3 py-2 ${option.icon ? '' : 'grow'} ${isSelected ? 'bg-primaryContainer' : 'bg-surface'}`}
          >
            {option.icon ? (
              <Icon name={option.icon} color={color} />
            ) : (
              <Text variant="label" color={color} isBold className="text-center">
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';
import type { RadioGroupProps } from './RadioGroupProps';

/** Scrolls from edge to edge, across the screen margin. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-5">
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Card } from '../ui/Card';

/** A card whose children are separated by inset dividers. */
export function RowGroup({ children, ...props }: ViewProps): ReactNode {
  return (
    <Card {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key}>
            {index > 0 && <View className="mx-4 h-px bg-border" />}
            {row}
          </View>
        ))}
    </Card>
  );
}

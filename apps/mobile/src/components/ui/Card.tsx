import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_SHADOW } from '../../theme/theme';

export function Card({ className = '', ...props }: ViewProps): ReactNode {
  return (
    <View
      {...props}
      className={`overflow-hidden rounded-card bg-surface ${className}`}
      style={CARD_SHADOW}
    />
  );
}

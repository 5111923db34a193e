import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../ui/Text';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  /** Shown opposite the label, as a character counter is. */
  hint?: string;
  error?: string;
}

/** The label, frame and error message around one input. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label" isBold>
            {label}
          </Text>
          <Text variant="label" color="textMuted">
            {hint}
          </Text>
        </View>
      )}
      <View
        className={`min-h-14 flex-row items-center rounded-control border bg-surface ${error ? 'border-danger' : 'border-border'}`}
      >
        {children}
      </View>
      {error !== undefined && (
        <Text variant="label" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

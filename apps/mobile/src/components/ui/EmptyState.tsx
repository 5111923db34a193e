import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { LabeledAction } from '../../stores/toastStore';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  useAnnouncement(title);
  return (
    <View className="gap-3 py-8">
      <View className="items-center gap-2 pb-3">
        <IconTile icon={icon} isLarge />
        <Text role="heading" variant="title" className="mt-2 text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
      {secondaryAction && <Button {...secondaryAction} tone="primary" />}
    </View>
  );
}

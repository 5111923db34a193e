import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import type { LabeledAction } from '../../stores/toastStore';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';

const DEFAULT_DURATION_MS = 5000;

interface ToastProps {
  message: string;
  action?: LabeledAction;
  durationMs?: number;
  onDismiss: () => void;
}

export function Toast({
  message,
  action,
  durationMs = DEFAULT_DURATION_MS,
  onDismiss,
}: ToastProps): ReactNode {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  // Reaching the action with a screen reader takes longer than any fixed duration.
  const isPersistent = isScreenReaderEnabled && action !== undefined;
  const handleTimeout = useEffectEvent(onDismiss);
  useAnnouncement(message);

  useEffect(() => {
    void screenReader.isEnabled().then(setIsScreenReaderEnabled);
  }, [screenReader]);

  useEffect(() => {
    if (isPersistent) {
      return;
    }
    const timer = setTimeout(handleTimeout, durationMs);
    return () => clearTimeout(timer);
  }, [isPersistent, durationMs]);

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1 rounded-control bg-text py-1 pl-4 pr-1">
      <View className="grow basis-36 py-2">
        <Text variant="label" color="background">
          {message}
        </Text>
      </View>
      {action && (
        <TextButton
          {...action}
          accessibilityHint={message}
          color="primaryContainer"
          className="px-2"
        />
      )}
      <Touchable
        label={t('common.dismiss')}
        onPress={onDismiss}
        className="items-center justify-center"
      >
        <Icon name="close" color="background" />
      </Touchable>
    </View>
  );
}

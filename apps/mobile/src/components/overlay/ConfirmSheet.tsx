import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called for either answer, before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted" className="mb-2">
        {message}
      </Text>
      <Button
        label={confirmLabel}
        tone={isDestructive ? 'danger' : 'accent'}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel} tone="primary" onPress={onClose} />
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

interface ReorderButtonsProps<Item> {
  name: string;
  previousItem: Item | undefined;
  nextItem: Item | undefined;
  onSwap: (adjacentItem: Item) => void;
}

export function ReorderButtons<Item>({
  name,
  previousItem,
  nextItem,
  onSwap,
}: ReorderButtonsProps<Item>): ReactNode {
  const { t } = useTranslation();
  if (!previousItem && !nextItem) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={t('common.moveUp', { name })}
        disabled={!previousItem}
        onPress={previousItem ? () => onSwap(previousItem) : undefined}
      />
      <IconButton
        icon="arrow-down"
        label={t('common.moveDown', { name })}
        disabled={!nextItem}
        onPress={nextItem ? () => onSwap(nextItem) : undefined}
      />
    </>
  );
}

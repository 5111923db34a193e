import { type ReactNode, useState } from 'react';
import type { Tone } from '../../theme/theme';
import { ActionRow } from '../rows/ActionRow';
import { RowGroup } from '../rows/RowGroup';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Sheet } from './Sheet';

interface MenuItem {
  title: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

export function MenuButton({ label, items }: { label: string; items: MenuItem[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {items.map((item) => (
              <ActionRow key={item.title} {...item} onPress={() => selectItem(item)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

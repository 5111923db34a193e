import type { ReactNode } from 'react';
import { joinWithCommas } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Row, type RowProps } from './Row';

const INDICATOR_ICONS = {
  radio: { selected: 'radio-button-on', unselected: 'radio-button-off' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface SelectableRowProps extends Omit<RowProps, 'accessory'> {
  role: keyof typeof INDICATOR_ICONS;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableRow({
  role,
  isSelected,
  onPress,
  ...rowProps
}: SelectableRowProps): ReactNode {
  const indicator = isSelected ? (
    <Icon name={INDICATOR_ICONS[role].selected} color="primary" size={24} />
  ) : (
    <Icon name={INDICATOR_ICONS[role].unselected} color="textMuted" size={24} />
  );
  return (
    <Touchable
      role={role}
      label={joinWithCommas(rowProps.title, rowProps.subtitle)}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Row {...rowProps} accessory={indicator} />
    </Touchable>
  );
}

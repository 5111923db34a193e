import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithCommas } from '../../utils/text';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Row, type RowProps } from './Row';

interface ActionRowProps extends Omit<RowProps, 'accessory'> {
  /** The accessible name, where the title does not say what a press does. */
  label?: string;
  role?: 'button' | 'link';
  trailingIcon?: IconName;
  /** Marks a premium feature that the user does not have. */
  isLocked?: boolean;
  onPress: () => void;
}

export function ActionRow({
  label,
  role = 'button',
  trailingIcon = role === 'link' ? 'open-outline' : 'chevron-forward',
  isLocked = false,
  onPress,
  ...rowProps
}: ActionRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      role={role}
      label={
        label ??
        joinWithCommas(rowProps.title, rowProps.subtitle, isLocked && t('common.requiresPremium'))
      }
      onPress={onPress}
    >
      <Row
        {...rowProps}
        accessory={
          <Icon name={isLocked ? 'lock-closed' : trailingIcon} color="textMuted" size={18} />
        }
      />
    </Touchable>
  );
}

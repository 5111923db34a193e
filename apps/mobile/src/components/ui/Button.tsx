import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { type Tone, TONES } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends TouchableProps {
  icon?: IconName;
  tone?: Extract<Tone, 'accent' | 'primary' | 'danger'>;
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  tone = 'accent',
  isCompact = false,
  isBusy = false,
  className = '',
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      {...props}
      className={`max-w-full shrink flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${isCompact ? '' : 'min-h-14'} ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && <Icon name={icon} color={foreground} size={18} />}
      <Text
        variant={isCompact ? 'label' : 'body'}
        color={foreground}
        isBold
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

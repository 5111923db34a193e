import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { getFontStyle } from '../../theme/fonts';
import type { ColorRole } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';

const VARIANTS = {
  display: { className: 'text-display', isBold: true },
  title: { className: 'text-title', isBold: true },
  headline: { className: 'text-headline', isBold: true },
  body: { className: 'text-body', isBold: false },
  label: { className: 'text-label', isBold: false },
  caption: { className: 'text-caption', isBold: false },
};

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: keyof typeof VARIANTS;
  color?: ColorRole;
  isBold?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isBold = VARIANTS[variant].isBold,
  className = '',
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { language } = useLocale();
  return (
    <NativeText
      {...props}
      className={`max-w-full shrink ${VARIANTS[variant].className} ${className}`}
      style={{ color: colors[color], ...getFontStyle(language, isBold) }}
    />
  );
}

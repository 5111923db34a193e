import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLocale } from '../../i18n/LocaleProvider';
import { getFontStyle } from '../../theme/fonts';
import type { ColorRole } from '../../theme/theme';
import { useTheme } from '../../theme/ThemeProvider';

type TextVariant = 'display' | 'title' | 'headline' | 'body' | 'label' | 'caption';

const VARIANTS: Record<
  TextVariant,
  { className: string; isBold: boolean; ramp?: NativeTextProps['dynamicTypeRamp'] }
> = {
  // The ramps let iOS scale headings less than body text, as Android does by itself.
  display: { className: 'text-display', isBold: true, ramp: 'title1' },
  title: { className: 'text-title', isBold: true, ramp: 'title3' },
  headline: { className: 'text-headline', isBold: true },
  body: { className: 'text-body', isBold: false },
  label: { className: 'text-label', isBold: false },
  caption: { className: 'text-caption', isBold: false },
};

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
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
      dynamicTypeRamp={VARIANTS[variant].ramp}
      {...props}
      className={`min-w-0 max-w-full shrink ${VARIANTS[variant].className} ${className}`}
      style={{ color: colors[color], ...getFontStyle(language, isBold) }}
    />
  );
}

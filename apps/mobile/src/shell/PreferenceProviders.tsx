import type { ReactNode } from 'react';
import { useSetting } from '../hooks/useSetting';
import { LocaleProvider } from '../i18n/LocaleProvider';
import { ThemeProvider } from '../theme/ThemeProvider';

export function PreferenceProviders({ children }: { children: ReactNode }): ReactNode {
  const [theme] = useSetting('theme');
  const [language] = useSetting('language');
  return (
    <ThemeProvider preference={theme}>
      <LocaleProvider preference={language}>{children}</LocaleProvider>
    </ThemeProvider>
  );
}

import type { Language } from '@hereabouts/shared/constants';
import { useCalendars, useLocales } from 'expo-localization';
import { createContext, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useRequiredContext } from '../utils/useRequiredContext';
import { createFormatters, type Formatters } from './createFormatters';
import { createI18n } from './createI18n';
import { type Locale, resolveLocale } from './resolveLocale';

interface LocaleContextValue extends Locale, Formatters {
  uses24HourClock: boolean;
  deviceTimezone: string;
}

const LocaleContext = createContext<LocaleContextValue | null>(null);

interface LocaleProviderProps {
  preference: Language | null;
  children: ReactNode;
}

export function LocaleProvider({ preference, children }: LocaleProviderProps): ReactNode {
  const { language, languageTag } = resolveLocale(preference, useLocales());
  const [calendar] = useCalendars();
  const uses24HourClock = calendar.uses24hourClock ?? true;
  const deviceTimezone = calendar.timeZone ?? 'UTC';

  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);
  const value = useMemo(
    () => ({
      language,
      languageTag,
      uses24HourClock,
      deviceTimezone,
      ...createFormatters(i18n.t, languageTag, uses24HourClock),
    }),
    [i18n, language, languageTag, uses24HourClock, deviceTimezone],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={value}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useLocale(): LocaleContextValue {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}

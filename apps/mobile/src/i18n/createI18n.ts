// Hermes has no Intl.PluralRules, without which i18next applies English plurals to every language.
import 'intl-pluralrules';
import { DEFAULT_LANGUAGE } from '@hereabouts/shared/constants';
import { createInstance, type i18n } from 'i18next';
import { resources } from './resources';

export function createI18n(languageTag: string): i18n {
  const instance = createInstance();
  // With bundled resources, `init` completes synchronously.
  void instance.init({
    resources,
    lng: languageTag,
    fallbackLng: DEFAULT_LANGUAGE,
    interpolation: { escapeValue: false },
  });
  return instance;
}

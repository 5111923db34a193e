import type { Language } from '@hereabouts/shared/constants';
import type { ResourceLanguage } from 'i18next';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import pt from './locales/pt.json';
import sw from './locales/sw.json';

/** English is the source text. The other languages are machine-translated from it. */
export const resources = {
  en: { translation: en },
  es: { translation: es },
  pt: { translation: pt },
  fr: { translation: fr },
  hi: { translation: hi },
  de: { translation: de },
  sw: { translation: sw },
  ja: { translation: ja },
  it: { translation: it },
} satisfies Record<Language, ResourceLanguage>;

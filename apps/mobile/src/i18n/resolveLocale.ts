import { DEFAULT_LANGUAGE, type Language, LANGUAGES } from '@hereabouts/shared/constants';

export interface Locale {
  language: Language;
  /** The language with the phone's region, which decides the order of dates. */
  languageTag: string;
}

interface DeviceLocale {
  languageCode: string | null;
  regionCode: string | null;
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** A null `preference` selects the first of the phone's languages that the app supports. */
export function resolveLocale(preference: Language | null, deviceLocales: DeviceLocale[]): Locale {
  const language =
    preference ??
    deviceLocales.map(({ languageCode }) => languageCode).find(isLanguage) ??
    DEFAULT_LANGUAGE;
  const regionCode = deviceLocales.find(
    ({ languageCode }) => languageCode === language,
  )?.regionCode;
  return { language, languageTag: regionCode ? `${language}-${regionCode}` : language };
}

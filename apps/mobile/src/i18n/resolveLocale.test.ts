import { resolveLocale } from './resolveLocale';

const dutch = { languageCode: 'nl', regionCode: 'BE' };
const french = { languageCode: 'fr', regionCode: 'BE' };

it("selects the phone's first supported language with its region", () => {
  expect(resolveLocale(null, [dutch, french])).toEqual({ language: 'fr', languageTag: 'fr-BE' });
});

it('prefers the language chosen in the app', () => {
  expect(resolveLocale('ja', [french])).toEqual({ language: 'ja', languageTag: 'ja' });
});

it('falls back to English when no phone language is supported', () => {
  expect(resolveLocale(null, [dutch]).language).toBe('en');
});

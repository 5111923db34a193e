import { createI18n } from './createI18n';

it('uses the singular for a count of zero in French', () => {
  const i18n = createI18n('fr');

  const message = i18n.t('common.placeCount', { count: 0 });

  expect(message).toBe('0 lieu');
});

it('uses the only plural form for a count of one in Japanese', () => {
  const i18n = createI18n('ja');

  const message = i18n.t('common.placeCount', { count: 1 });

  expect(message).toBe('1か所');
});

it('resolves a regional tag to the messages of its base language', () => {
  const i18n = createI18n('pt-BR');

  const message = i18n.t('tabs.trips');

  expect(message).toBe('Viagens');
});

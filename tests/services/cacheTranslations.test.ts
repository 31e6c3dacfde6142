import { cacheTranslations } from '@/locales/cacheTranslations';
import { createI18n } from '@/locales/createI18n';

test('different values give different sentences', () => {
  const t = cacheTranslations(createI18n().t);

  const sentences = ['fire', 'rota'].map((keyword) => t('alerts.cause.keyword', { keyword }));

  expect(sentences).toEqual(['“fire”', '“rota”']);
});

test('a repeated request is translated once', () => {
  const translate = jest.fn(() => 'Flashed');
  const t = cacheTranslations(translate);

  t('alerts.played.flash');
  t('alerts.played.flash');

  expect(translate).toHaveBeenCalledTimes(1);
});

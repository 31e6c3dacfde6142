import { createInstance, type i18n } from 'i18next';
import { en } from './en';

export function createI18n(): i18n {
  const instance = createInstance({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // The output is never HTML, and app labels and keywords must appear as they were typed.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}

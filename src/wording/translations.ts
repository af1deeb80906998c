import { createInstance } from 'i18next';
import en from '../translations/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const translations = createInstance();

void translations.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // The text goes into native views and the terminal, never into HTML.
  interpolation: { escapeValue: false },
});

export const { t } = translations;

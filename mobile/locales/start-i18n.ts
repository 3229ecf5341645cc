import { use as withPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import './plural-rules';
import en from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void withPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React never reads text as markup, so escaping would only show "&amp;".
  interpolation: { escapeValue: false },
});

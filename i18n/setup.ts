import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { translations } from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translations.en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries(translations).map(([language, translation]) => [language, { translation }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // A name that holds `{{x}}` or `$t(x)` stays text.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as english from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...english } } },
  // React Native renders text as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});

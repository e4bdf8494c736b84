// Hermes has no Intl.PluralRules, which i18next needs for the `_one` and `_other` suffixes.
import 'intl-pluralrules';

import { use as registerPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void registerPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // React Native renders no HTML, so escaping would only corrupt the text that users write.
  interpolation: { escapeValue: false },
});

export { useTranslation } from 'react-i18next';

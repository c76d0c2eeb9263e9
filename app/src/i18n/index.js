import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en';
import es from './locales/es';

// Spanish's "many" form, for millions, exists only where the engine has plural rules, and reads like "other".
const withManyForms = texts =>
  Object.fromEntries(
    Object.entries(texts).flatMap(([key, text]) => {
      if (typeof text !== 'string') return [[key, withManyForms(text)]];
      const keys = new Set([key, key.replace(/_other$/, '_many')]);
      return [...keys].map(each => [each, text]);
    }),
  );

i18next.use(initReactI18next).init({
  resources: {
    es: { translation: withManyForms(es) },
    en: { translation: en },
  },
  lng: 'es',
  fallbackLng: 'es',
  initAsync: false,
  // Texts go into React Native's Text, which never reads markup. Users' words must not be read as keys either.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export default i18next;

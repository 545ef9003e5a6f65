import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from '@arriero/core/language';
import { textsIn } from './translations';

const resources = { en: { translation: textsIn('en') }, es: { translation: textsIn('es') } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

const firstKnown = (codes: (string | null)[]): Language =>
  codes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';

export const phoneLanguage = () => firstKnown(getLocales().map((locale) => locale.languageCode));

export const useLanguage = () => firstKnown([useTranslation().i18n.language]);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: phoneLanguage(),
  // React shows every value as text, so "O'Neil & <Hijos>" needs no escaping.
  interpolation: { escapeValue: false },
});

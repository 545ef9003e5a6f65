import { LANGUAGES, type Language } from '@arriero/core/language';
import i18next from 'i18next';
import LanguageDetector from 'i18next-browser-languagedetector';
import { initReactI18next } from 'react-i18next';
import { audit } from './translations/audit';
import { common } from './translations/common';
import { compliance } from './translations/compliance';
import { consignments } from './translations/consignments';
import { expenses } from './translations/expenses';
import { fields } from './translations/fields';
import { firstSteps } from './translations/firstSteps';
import { imports } from './translations/imports';
import { problems } from './translations/problems';
import { records } from './translations/records';

const getTranslations = (language: Language) => ({
  ...records[language],
  audit: audit[language],
  common: common[language],
  compliance: compliance[language],
  consignments: consignments[language],
  expenses: expenses[language],
  fields: fields[language],
  firstSteps: firstSteps[language],
  imports: imports[language],
  problems: problems[language],
});

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof getTranslations> };
  }
}

i18next.on('languageChanged', () => {
  document.documentElement.lang = i18next.resolvedLanguage ?? 'es';
});

void i18next
  .use(LanguageDetector)
  .use(initReactI18next)
  .init({
    resources: {
      es: { translation: getTranslations('es') },
      en: { translation: getTranslations('en') },
    },
    supportedLngs: LANGUAGES,
    fallbackLng: 'es',
    detection: {
      order: ['localStorage', 'navigator'],
      convertDetectedLanguage: (tag) => tag.slice(0, 2),
    },
    // React escapes what it shows.
    interpolation: { escapeValue: false },
  });

import { LANGUAGES } from '@arriero/core/language';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/format';

const OWN_NAMES = { es: 'Español', en: 'English' };

export function LanguageSwitch() {
  const { i18n } = useTranslation();
  const current = useLanguage();
  return (
    <div className="px-1 text-sm">
      {LANGUAGES.map((language) => (
        <button
          key={language}
          type="button"
          lang={language}
          aria-pressed={language === current}
          className="rounded-lg p-2 underline-offset-4 hover:underline aria-pressed:font-bold aria-pressed:underline"
          onClick={() => i18n.changeLanguage(language)}
        >
          {OWN_NAMES[language]}
        </button>
      ))}
    </div>
  );
}

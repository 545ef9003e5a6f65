import { LANGUAGES, type Language } from '@arriero/core/language';
import { useLanguage } from '@/i18n/i18n';
import { useAppDispatch } from '@/store/hooks';
import { chooseLanguage } from '@/store/sessionThunks';

/** Each in its own language, so that whoever cannot read the current one finds theirs. */
const NAMES: Record<Language, string> = { es: 'Español', en: 'English' };

export function useLanguageOptions() {
  const dispatch = useAppDispatch();
  const current = useLanguage();
  return LANGUAGES.map((language) => ({
    name: NAMES[language],
    isCurrent: language === current,
    choose: () => dispatch(chooseLanguage(language)),
  }));
}

import { FORMATTERS } from './formatters';
import { useLanguage } from './i18n';

/** Numbers, money and dates in the user's language. */
export const useFormat = () => FORMATTERS[useLanguage()];

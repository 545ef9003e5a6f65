import { defineTexts } from '@/i18n/defineTexts';

export const location = defineTexts({ en: {}, es: {} });

import { defineTexts } from '@/i18n/defineTexts';

export const auth = defineTexts({ en: {}, es: {} });

import { defineTexts } from '@/i18n/defineTexts';

export const expenses = defineTexts({ en: {}, es: {} });

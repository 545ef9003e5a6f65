import { defineTexts } from '@/i18n/defineTexts';

export const inspection = defineTexts({ en: {}, es: {} });

import { defineTexts } from '@/i18n/defineTexts';

export const problems = defineTexts({ en: {}, es: {} });

import { defineTexts } from '@/i18n/defineTexts';

export const account = defineTexts({ en: {}, es: {} });

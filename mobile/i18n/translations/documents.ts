import { defineTexts } from '@/i18n/defineTexts';

export const documents = defineTexts({ en: {}, es: {} });

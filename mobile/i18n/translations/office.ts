import { defineTexts } from '@/i18n/defineTexts';

export const office = defineTexts({ en: {}, es: {} });

import { defineTexts } from '@/i18n/defineTexts';

export const signature = defineTexts({ en: {}, es: {} });

import { defineTexts } from '@/i18n/defineTexts';

export const scan = defineTexts({ en: {}, es: {} });

import { defineTexts } from '@/i18n/defineTexts';

export const delivery = defineTexts({ en: {}, es: {} });

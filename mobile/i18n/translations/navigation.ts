import { defineTexts } from '@/i18n/defineTexts';

export const navigation = defineTexts({ en: {}, es: {} });

import { defineTexts } from '@/i18n/defineTexts';

export const consignments = defineTexts({ en: {}, es: {} });

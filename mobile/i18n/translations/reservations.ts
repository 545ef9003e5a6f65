import { defineTexts } from '@/i18n/defineTexts';

export const reservations = defineTexts({ en: {}, es: {} });

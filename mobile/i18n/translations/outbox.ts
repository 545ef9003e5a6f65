import { defineTexts } from '@/i18n/defineTexts';

export const outbox = defineTexts({ en: {}, es: {} });

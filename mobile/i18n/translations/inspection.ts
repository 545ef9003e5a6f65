import { defineTexts } from '@/i18n/defineTexts';

export const inspection = defineTexts({
  en: {
    title: 'Inspection',
    summaryTab: 'QR and details',
    pdfTab: 'PDF',
    qrCode: 'QR code of the DeCA',
    caption: 'DeCA {{number}}',
    international: 'International trip: show the e-CMR. It needs no DeCA.',
    unpublished: {
      title: 'The DeCA is not published yet.',
      message: 'You need it before you leave. Find coverage and wait for this notice to go.',
    },
    revoked: {
      title: "The office closed the DeCA's link.",
      message: 'Show the PDF instead.',
    },
    incomplete: {
      title: 'The DeCA lacks: {{list}}.',
      message: 'Tell the office.',
    },
  },
  es: {
    title: 'Inspección',
    summaryTab: 'QR y datos',
    pdfTab: 'PDF',
    qrCode: 'Código QR del DeCA',
    caption: 'DeCA {{number}}',
    international: 'Porte internacional: enseña el e-CMR. No necesita DeCA.',
    unpublished: {
      title: 'El DeCA aún no está publicado.',
      message: 'Lo necesitas antes de salir. Busca cobertura y espera a que se quite este aviso.',
    },
    revoked: {
      title: 'La oficina ha cerrado el enlace del DeCA.',
      message: 'Enseña el PDF.',
    },
    incomplete: {
      title: 'Al DeCA le falta: {{list}}.',
      message: 'Avisa a la oficina.',
    },
  },
});

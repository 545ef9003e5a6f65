import { defineTexts } from '@/i18n/defineTexts';

export const documents = defineTexts({
  en: {
    view: 'View PDF',
    share: 'Share PDF',
    opening: 'Opening the document…',
    unavailable: 'The document could not be opened',
    copyCode: "QR code of the parties' copy",
    shipperCopy: {
      title: "Shipper's copy.",
      message: 'They scan this now; it gives the e-CMR after delivery.',
    },
  },
  es: {
    view: 'Ver PDF',
    share: 'Compartir PDF',
    opening: 'Abriendo el documento…',
    unavailable: 'No se ha podido abrir el documento',
    copyCode: 'Código QR de la copia para las partes',
    shipperCopy: {
      title: 'Copia del remitente.',
      message: 'Si lo escanea, tendrá el e-CMR tras la entrega.',
    },
  },
});

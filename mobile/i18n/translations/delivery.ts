import { defineTexts } from '@/i18n/defineTexts';

export const delivery = defineTexts({
  en: {
    title: 'Confirm delivery',
    final: 'Once delivered, the e-CMR cannot be changed.',
    deliver: 'Deliver',
    failed: 'Not delivered.',
    goodsRefused: {
      title: 'The goods were refused',
      message: 'Deliver only if the consignee has now accepted them. This cannot be undone.',
      confirm: 'Accepted: deliver',
    },
    signAgain: 'Sign again',
    saved: 'The e-CMR is saved on this phone. It will be sent when coverage returns.',
    sending: 'The e-CMR is saved on this phone. It has not reached the office yet.',
    sent: 'The office has received the e-CMR.',
    refused: 'The e-CMR is saved on this phone, but the server refused it. See why.',
    copyHint: 'The consignee scans this for a copy.',
    copyPending: 'It opens once the e-CMR is sent.',
    backToList: 'Back to consignments',
  },
  es: {
    title: 'Confirmar entrega',
    final: 'Una vez entregado, el e-CMR no se puede cambiar.',
    deliver: 'Entregar',
    failed: 'No entregado.',
    goodsRefused: {
      title: 'La mercancía fue rechazada',
      message: 'Entrega solo si el destinatario ya la ha aceptado. No se puede deshacer.',
      confirm: 'Aceptada: entregar',
    },
    signAgain: 'Firmar de nuevo',
    saved: 'El e-CMR está guardado en este teléfono. Se enviará cuando haya cobertura.',
    sending: 'El e-CMR está guardado en este teléfono. Aún no ha llegado a la oficina.',
    sent: 'La oficina ya tiene el e-CMR.',
    refused: 'El e-CMR está guardado en este teléfono, pero el servidor lo rechazó. Mira por qué.',
    copyHint: 'Con este QR el destinatario tiene su copia.',
    copyPending: 'Se abre cuando se envíe el e-CMR.',
    backToList: 'Volver a los portes',
  },
});

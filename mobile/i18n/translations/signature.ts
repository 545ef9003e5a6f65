import { defineTexts } from '@/i18n/defineTexts';

export const signature = defineTexts({
  en: {
    name: 'Signer name',
    idDocument: 'ID (optional)',
    signHere: 'Sign here',
    noInk: 'Sign first. A dot is not enough.',
    clear: 'Clear',
    confirm: 'Confirm',
    readNote: 'Read the whole note',
    backToSigning: 'Back to signing',
    useSaved: 'Use saved signature',
    changed: {
      title: 'The office has changed the note',
      message: 'Check it again before signing.',
    },
    cancelled: {
      title: 'Cancelled by office',
      message: 'A signature taken now stays on record, but is not printed on the note.',
    },
    outdated: {
      message: 'A reservation was added after they signed.',
      action: 'Have the shipper sign again.',
    },
    saved: {
      title: 'Saved signature',
      purpose: 'Draw it once and sign your own box in one tap.',
      scope: 'Shippers and consignees always sign live. Notes already signed do not change.',
      draw: 'Draw signature',
      replace: 'Replace',
      deleteTitle: 'Delete your saved signature?',
      deleteMessage: 'Notes already signed do not change.',
    },
  },
  es: {
    name: 'Nombre',
    idDocument: 'DNI (opcional)',
    signHere: 'Firme aquí',
    noInk: 'Falta la firma. Un punto no basta.',
    clear: 'Borrar',
    confirm: 'Confirmar',
    readNote: 'Leer toda la carta',
    backToSigning: 'Volver a la firma',
    useSaved: 'Usar firma guardada',
    changed: {
      title: 'La oficina ha cambiado la carta de porte',
      message: 'Hay que revisarla antes de firmar.',
    },
    cancelled: {
      title: 'Cancelado por la oficina',
      message: 'Lo que se firme ahora queda registrado, pero no sale en la carta de porte.',
    },
    outdated: {
      message: 'Hay una reserva posterior a su firma.',
      action: 'Pide al remitente que firme de nuevo.',
    },
    saved: {
      title: 'Firma guardada',
      purpose: 'Dibújala una vez y firma tu casilla con un toque.',
      scope: 'Remitente y destinatario firman siempre en el momento. Lo ya firmado no cambia.',
      draw: 'Dibujar firma',
      replace: 'Cambiar',
      deleteTitle: '¿Eliminar tu firma guardada?',
      deleteMessage: 'Las cartas de porte ya firmadas no cambian.',
    },
  },
});

const en = {
  title: 'Audit trail',
  received: 'Received {{at}}',
  pdfHash: 'PDF hash',
  keptPdf: 'e-CMR made on the phone',
  actions: {
    created: 'Created',
    edited: 'Edited',
    amended: 'Amended',
    assigned: 'Assigned',
    reassigned: 'Given to another driver',
    cancelled: 'Cancelled',
    flags_dismissed: 'Marked as dealt with',
    status_changed: 'Status changed',
    arrived: 'Arrived',
    signed: 'Signed',
    signature_superseded: 'An earlier signature was superseded',
    reservation_added: 'Reservation added',
    delivered: 'Delivered',
    edit_overridden: "What was signed replaced the office's edit",
    handover_undone: 'Returned to the driver who has the goods',
    work_kept: 'Work from a phone, kept only here',
    work_refused: 'Work from a phone, refused and kept only here',
    deca_issued: 'Control document (DeCA) issued',
    links_revoked: 'Public link revoked',
  },
  flags: {
    work_after_cancellation:
      'The driver worked on it without knowing that it was cancelled. That work is in the audit trail.',
    work_after_delivery:
      'Signatures or reservations arrived after the delivery. They are in the audit trail.',
    delivered_twice:
      'It was delivered on two phones. The first document stands; the second is in the audit trail.',
    edit_overridden:
      "It was signed before the office's edit reached the phone. What was signed stands.",
    signed_other_content: 'One signature was given for content that differs from this note.',
    handover_undone: 'The former driver already had the goods, so it went back to them.',
    signed_by_former_driver: 'The former driver took signatures after the change of driver.',
    work_refused:
      'The server refused signed work from a phone. It is in the audit trail, with the reason.',
    delivery_failed:
      'The delivery failed: see the reservations. Amend the unloading place, or cancel.',
    trailer_differs: 'The driver reports another trailer: see the reservations, and amend it.',
    recovered_from_phone:
      "The server had lost it, and the driver's phone sent it back. Check its details.",
  },
};

const es: typeof en = {
  title: 'Historial',
  received: 'Recibido el {{at}}',
  pdfHash: 'Huella del PDF',
  keptPdf: 'e-CMR generado en el teléfono',
  actions: {
    created: 'Creado',
    edited: 'Editado',
    amended: 'Modificado',
    assigned: 'Asignado',
    reassigned: 'Cambio de conductor',
    cancelled: 'Cancelado',
    flags_dismissed: 'Marcado como resuelto',
    status_changed: 'Cambio de estado',
    arrived: 'Llegada',
    signed: 'Firmado',
    signature_superseded: 'Firma anterior sustituida',
    reservation_added: 'Reserva añadida',
    delivered: 'Entregado',
    edit_overridden: 'Lo firmado sustituyó a la edición de la oficina',
    handover_undone: 'Devuelto al conductor que lleva la mercancía',
    work_kept: 'Trabajo de un teléfono, guardado solo aquí',
    work_refused: 'Trabajo de un teléfono, rechazado y guardado solo aquí',
    deca_issued: 'Documento de control (DeCA) emitido',
    links_revoked: 'Enlace público revocado',
  },
  flags: {
    work_after_cancellation:
      'El conductor siguió con el porte sin saber que estaba cancelado. Ese trabajo está en el historial.',
    work_after_delivery: 'Llegaron firmas o reservas después de la entrega. Están en el historial.',
    delivered_twice:
      'Se entregó en dos teléfonos. Vale el primer documento; el segundo está en el historial.',
    edit_overridden:
      'Se firmó antes de que la edición de la oficina llegara al teléfono. Vale lo firmado.',
    signed_other_content: 'Una firma se dio sobre un contenido distinto al de esta carta de porte.',
    handover_undone:
      'El conductor anterior ya llevaba la mercancía, así que el porte ha vuelto a él.',
    signed_by_former_driver:
      'El conductor anterior recogió firmas después del cambio de conductor.',
    work_refused:
      'El servidor rechazó trabajo firmado de un teléfono. Está en el historial, con el motivo.',
    delivery_failed:
      'No se pudo entregar: mira las reservas. Modifica el lugar de descarga o cancela el porte.',
    trailer_differs: 'El conductor indica otro remolque: mira las reservas y modifícalo.',
    recovered_from_phone:
      'El servidor lo había perdido y el teléfono del conductor lo ha reenviado. Revisa sus datos.',
  },
};

export const audit = { en, es };

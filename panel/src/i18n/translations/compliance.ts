const en = {
  deca: {
    title: 'Control document (DeCA)',
    version: 'Version {{number}}',
    missing: 'The control document (DeCA) lacks required data: {{names, list}}.',
    incomplete: 'Data missing',
    states: {
      notNeeded: 'Not needed: it is only issued for trips made within Spain.',
      draft: 'It is issued when the consignment is assigned.',
      unpublished: 'It is being issued. The truck must not leave without it.',
      published: 'Published. Each change makes a new version at the same link.',
      revoked: 'Its public link is closed. Every version is kept here.',
    },
  },
  links: {
    title: 'Public links',
    hint: 'Anyone with a link can open it, until a year after the consignment ends. The e-CMR is there once delivered.',
    names: { deca: 'DeCA, for inspectors', copy: 'e-CMR, for the parties' },
    copy: 'Copy link',
    copied: 'Copied',
    revoke: 'Revoke',
    revoked: 'Revoked',
    revokeTitles: { deca: "Revoke the DeCA's link?", copy: "Revoke the e-CMR's link?" },
    revokeWarning: 'QR codes already printed or shared will stop working. This cannot be undone.',
    replacement:
      "The consignment gets a new link, which reaches the driver's phone when it has coverage.",
    noReplacement:
      'The consignment has ended, so it gets no new link. Its documents stay in the panel.',
  },
  verification: {
    passed: 'The audit trail and every hash verify.',
    failed: 'Verification failed:',
    faults: { missing: '{{subject}} is missing.', altered: '{{subject}} has been altered.' },
    subjects: {
      auditEvent: 'Audit event {{location}}',
      file: 'File {{location}}',
      signature: 'Signature {{location}}',
      reservation: 'Reservation {{location}}',
      terms: 'The content of the note',
      docHash: 'The hash of the e-CMR',
    },
  },
  evidence: {
    title: 'Evidence file',
    contents:
      'The ZIP holds the e-CMR, DeCA versions, signatures, photos, audit trail and eFTI data, and no internal notes.',
    download: 'Download ZIP',
    rangeHint: 'For every consignment with a loading date in this range, except drafts.',
    invalidEndDate: 'Choose a date on or after the first one.',
    emptyRange: 'There are no consignments on those dates.',
    rangeTooLarge: 'A file takes up to {{limit, number}} consignments. Choose fewer days.',
  },
  efti: {
    download: 'eFTI XML',
    missing_one: 'eFTI lacks 1 mandatory item',
    missing_other: 'eFTI lacks {{count}} mandatory items',
  },
};

const es: typeof en = {
  deca: {
    title: 'Documento de control (DeCA)',
    version: 'Versión {{number}}',
    missing: 'Al documento de control (DeCA) le faltan datos obligatorios: {{names, list}}.',
    incomplete: 'Faltan datos',
    states: {
      notNeeded: 'No hace falta: solo se emite para los portes que se hacen dentro de España.',
      draft: 'Se emite al asignar el porte.',
      unpublished: 'Se está emitiendo. El camión no debe salir sin él.',
      published: 'Publicado. Cada cambio crea una versión nueva en el mismo enlace.',
      revoked: 'Su enlace público está cerrado. Aquí se conservan todas las versiones.',
    },
  },
  links: {
    title: 'Enlaces públicos',
    hint: 'Quien tenga un enlace puede abrirlo hasta un año después de terminar el porte. El e-CMR aparece tras la entrega.',
    names: { deca: 'DeCA, para la inspección', copy: 'e-CMR, para las partes' },
    copy: 'Copiar enlace',
    copied: 'Copiado',
    revoke: 'Revocar',
    revoked: 'Revocado',
    revokeTitles: { deca: '¿Revocar el enlace del DeCA?', copy: '¿Revocar el enlace del e-CMR?' },
    revokeWarning:
      'Los códigos QR ya impresos o compartidos dejarán de funcionar. No se puede deshacer.',
    replacement:
      'El porte tendrá un enlace nuevo, que llega al teléfono del conductor cuando haya cobertura.',
    noReplacement:
      'El porte ha terminado, así que no tendrá otro enlace. Sus documentos siguen en el panel.',
  },
  verification: {
    passed: 'El historial y todas las huellas son correctos.',
    failed: 'La verificación ha fallado:',
    faults: { missing: 'Falta {{subject}}.', altered: 'Se ha alterado {{subject}}.' },
    subjects: {
      auditEvent: 'el evento {{location}} del historial',
      file: 'el archivo {{location}}',
      signature: 'la firma {{location}}',
      reservation: 'la reserva {{location}}',
      terms: 'el contenido de la carta de porte',
      docHash: 'la huella del e-CMR',
    },
  },
  evidence: {
    title: 'Expediente',
    contents:
      'El ZIP contiene el e-CMR, las versiones del DeCA, las firmas, las fotos, el historial y los datos eFTI, sin notas internas.',
    download: 'Descargar ZIP',
    rangeHint: 'De todos los portes con fecha de carga en este periodo, salvo los borradores.',
    invalidEndDate: 'Elige una fecha igual o posterior a la primera.',
    emptyRange: 'No hay portes en esas fechas.',
    rangeTooLarge: 'Un expediente admite hasta {{limit, number}} portes. Elige menos días.',
  },
  efti: {
    download: 'XML eFTI',
    missing_one: 'Falta 1 dato obligatorio de eFTI',
    missing_other: 'Faltan {{count}} datos obligatorios de eFTI',
  },
};

export const compliance = { en, es };

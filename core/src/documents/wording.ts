import type { Amendment, Status } from '../consignment/consignment';
import type { Stop } from '../consignment/places';
import type { SignerRole } from '../consignment/signature';
import type { Language } from '../language';

export type Wording = Record<Language, string>;

/** Our own words in both languages, or a user's as they were typed. */
export type Phrase = Wording | string;

export const inLanguage = (phrase: Phrase, language: Language): string =>
  typeof phrase === 'string' ? phrase : phrase[language];

export const inBoth = (word: (language: Language) => string): Wording => ({
  es: word('es'),
  en: word('en'),
});

/** Numbered as on the IRU's 2007 model of the CMR note. */
export const BOX_LABELS = {
  1: { es: 'Remitente', en: 'Sender' },
  2: { es: 'Destinatario', en: 'Consignee' },
  3: { es: 'Lugar y fecha de carga', en: 'Taking over the goods' },
  4: { es: 'Lugar de entrega', en: 'Delivery of the goods' },
  5: { es: 'Instrucciones del remitente', en: "Sender's instructions" },
  6: { es: 'Transportista', en: 'Carrier' },
  7: { es: 'Transportistas sucesivos', en: 'Successive carriers' },
  8: { es: 'Reservas y observaciones', en: 'Reservations and observations' },
  9: { es: 'Documentos anexos', en: 'Documents handed over' },
  10: { es: 'Marcas y números', en: 'Marks and numbers' },
  11: { es: 'Bultos', en: 'Packages' },
  12: { es: 'Embalaje', en: 'Packing' },
  13: { es: 'Naturaleza de la mercancía', en: 'Nature of the goods' },
  14: { es: 'Peso bruto', en: 'Gross weight' },
  16: { es: 'Estipulaciones particulares', en: 'Special agreements' },
  17: { es: 'Precio del transporte', en: 'Carriage charges' },
  18: { es: 'Otras indicaciones', en: 'Other particulars' },
  19: { es: 'Reembolso', en: 'Cash on delivery' },
  20: { es: 'Régimen jurídico', en: 'Governing law' },
  21: { es: 'Formalizada en', en: 'Established in' },
  22: { es: 'Firma del remitente', en: "Sender's signature" },
  23: { es: 'Firma del transportista', en: "Carrier's signature" },
  24: { es: 'Recibo de la mercancía', en: 'Goods received' },
} satisfies Record<number, Wording>;
export type BoxNumber = keyof typeof BOX_LABELS;

export const ROLE_WORDING: Record<SignerRole, Wording> = {
  shipper: { es: 'Remitente', en: 'Shipper' },
  driver: { es: 'Conductor', en: 'Driver' },
  consignee: { es: 'Destinatario', en: 'Consignee' },
};

export const STAGE_WORDING: Record<Stop, Wording> = {
  load: { es: 'en la carga', en: 'at loading' },
  unload: { es: 'en la entrega', en: 'at delivery' },
};

export const SUBJECT_WORDING: Record<Amendment['subject'], Wording> = {
  driver: ROLE_WORDING.driver,
  vehicle: { es: 'Vehículo', en: 'Vehicle' },
  trailer: { es: 'Remolque', en: 'Trailer' },
  unloadPlace: { es: 'Lugar de entrega', en: 'Place of delivery' },
};

export const STATUS_STAMPS: Record<Status, Wording> = {
  draft: { es: 'Borrador · no entregada', en: 'Draft · not delivered' },
  assigned: { es: 'Pendiente de carga · no entregada', en: 'Awaiting loading · not delivered' },
  loading: { es: 'En carga · no entregada', en: 'Loading · not delivered' },
  in_transit: { es: 'En tránsito · no entregada', en: 'In transit · not delivered' },
  delivered: { es: 'Entregada', en: 'Delivered' },
  cancelled: { es: 'Anulada · no entregada', en: 'Cancelled · not delivered' },
};

export const REGIMES = {
  international: {
    title: { es: 'Carta de porte internacional', en: 'International consignment note' },
    clause: {
      es: 'Este transporte queda sometido, no obstante cualquier cláusula contraria, al Convenio relativo al contrato de transporte internacional de mercancías por carretera (CMR).',
      en: 'This carriage is subject, notwithstanding any clause to the contrary, to the Convention on the Contract for the International Carriage of Goods by Road (CMR).',
    },
    electronicForm: {
      es: 'Las partes acuerdan emitir esta carta de porte en forma electrónica, según el Protocolo adicional al CMR (e-CMR).',
      en: 'The parties agree to issue this note in electronic form, under the Additional Protocol to the CMR (e-CMR).',
    },
  },
  domestic: {
    title: { es: 'Carta de porte', en: 'Consignment note' },
    clause: {
      es: 'Este transporte se rige por la Ley 15/2009, de 11 de noviembre, del contrato de transporte terrestre de mercancías.',
      en: 'This carriage is governed by Spain’s Ley 15/2009 of 11 November on the contract for the carriage of goods by land.',
    },
    electronicForm: {
      es: 'Las partes acuerdan emitir esta carta de porte en forma electrónica, según el artículo 15 de la Ley 15/2009.',
      en: 'The parties agree to issue this note in electronic form, under article 15 of Ley 15/2009.',
    },
  },
};

export const WORDS = {
  contractingShipper: { es: 'Cargador contractual', en: 'Contracting shipper' },
  plannedDate: { es: 'Fecha prevista', en: 'Planned date' },
  arrival: { es: 'Llegada', en: 'Arrival' },
  loadingStarted: { es: 'Inicio de la carga', en: 'Loading started' },
  departure: { es: 'Salida', en: 'Departure' },
  delivery: { es: 'Entrega y salida', en: 'Delivery and departure' },
  amendment: { es: 'Modificación', en: 'Amendment' },
  contract: { es: 'Según contrato', en: 'As per contract' },
  reference: { es: 'Referencia', en: 'Reference' },
  specialPermit: { es: 'Autorización especial', en: 'Special permit' },
  noReservations: { es: 'Sin reservas', en: 'No reservations' },
  addedAfter: { es: 'Añadida después de la firma de', en: 'Added after the signature of' },
  signedBefore: { es: 'Firmó antes de', en: 'Signed before' },
  photos: { es: 'Fotos', en: 'Photos' },
  photoAnnex: { es: 'Anexo: fotos de las reservas', en: 'Annex: photos of the reservations' },
  idDocument: { es: 'Documento', en: 'ID' },
  contentHash: { es: 'SHA-256 de lo firmado', en: 'of the signed content' },
  unsigned: { es: 'Sin firmar', en: 'Not signed' },
  copy: { es: 'Copia para las partes', en: "Parties' copy" },
  // The procedures that article 5 of the e-CMR Protocol asks the note to mention.
  procedures: {
    es: 'El transportista la emite y la conserva. Cada firma es una firma electrónica con un registro que evidencia cualquier alteración, ligada al SHA-256 de lo firmado. Las modificaciones constan junto al dato original. La firma del destinatario confirma la entrega. Cada parte acredita su derecho con su copia, que puede sustituirse por una impresión.',
    en: 'The carrier issues and keeps it. Each signature is an electronic signature with a tamper-evident record, tied to the SHA-256 of what was signed. Amendments appear beside the original data. The consignee’s signature confirms delivery. Each party proves its entitlement with its copy, which a printout may replace.',
  },
} satisfies Record<string, Wording>;

/**
 * What consignment notes print, as comma-separated phrases. Spanish, English and French come
 * first; the other languages are those that CMR forms print beside them.
 */
export interface Wording {
  /** A label even when its value follows with nothing between them. */
  anywhere?: string;
  /** Could also begin a value, as in "Empresa Molina S.L.". */
  alone?: string;
  /** Could also be a whole value, as "Palés" is. */
  withColon?: string;
}

/** The columns of a goods table. */
export const COLUMNS = {
  description: {
    anywhere: `mercancía, goods, marchandise, naturaleza y peso de la mercancía,
      naturaleza de la mercancía, descripción de la mercancía, tipo de mercancía,
      tipo de carga, descripción de la carga, cargo description, type of goods,
      nature of the goods, description of goods, goods description, nature de la marchandise,
      désignation des marchandises, Bezeichnung des Gutes, natura della merce,
      natureza da mercadoria, aard der goederen, rodzaj towaru`,
    alone: `mercancías, descripción, naturaleza, producto, artículo, concepto, contenido,
      description, commodity, product, contents, marchandises, désignation,
      nature, produit`,
    withColon: 'cargo, material, item, items, article',
  },
  packages: {
    anywhere: `nº de bultos, nº y clase de bultos, nº de palés, nº of packages, nº of pallets,
      nº and kind of packages, nombre de colis, nombre de palettes, nb de colis, nº de colis,
      Anzahl der Packstücke, nº dei colli, nº de volumes, aantal colli, ilość sztuk`,
    alone: `bultos, total bultos, cantidad, packages, total packages, pkgs, quantity, qty, colis,
      quantité, qté`,
    withColon: 'palés, palets, pallets, palettes, cajas, unidades, uds, cant, units, pieces, pcs',
  },
  packaging: {
    anywhere: `clase de embalaje, tipo de embalaje, modo de embalaje, method of packing,
      mode d'emballage, Art der Verpackung, wijze van verpakking, sposób opakowania`,
    alone:
      'embalaje, envase, packaging, packing, emballage, conditionnement, imballaggio, embalagem',
  },
  weight: {
    anywhere: `peso bruto, peso total, gross weight, total weight, total gross weight, gross wt,
      gross mass, gross kg, poids brut, poids total, Bruttogewicht, peso lordo, waga brutto`,
    alone: 'peso, bruto, weight, gross, poids, masse, Gewicht',
    withColon: 'kg, kgs, kilos, kg brutos, total kg, toneladas, tonnes',
  },
  otherColumn: {
    anywhere: `marcas y números, marks and nos, marks and numbers, marques et numéros,
      Kennzeichen und Nummern, nº estadístico, statistical nº, nº statistique, Statistiknummer,
      peso neto, net weight, poids net`,
    alone: `marcas, marks, marques, volumen, volume, cubage, Umfang, tara, tare, lote, precio,
      importe, price, prix`,
  },
} satisfies Record<string, Wording>;

/** What a box of the note is about. */
export const TOPICS = {
  ...COLUMNS,
  shipper: {
    anywhere: `remitente, expedidor, datos del remitente, sender, shipper, consignor, expéditeur,
      Absender, mittente, remetente, afzender, nadawca`,
    withColon: 'rte, remite, envía, enviado por, sent by, exp',
  },
  /** Stands for the shipper on a note that names none. */
  supplier: {
    anywhere: "cargador contractual, empresa cargadora, donneur d'ordre",
    alone: 'cargador, proveedor, exportador, supplier, exporter, chargeur, fournisseur',
  },
  consignee: {
    anywhere: `destinatario, consignatario, datos del destinatario, consignee, destinataire,
      Empfänger, geadresseerde, odbiorca`,
    alone: 'receptor, receiver, recipient, réceptionnaire',
    withColon: 'dest, recibe',
  },
  /** Stands for the consignee on a note that names none. */
  customer: { alone: 'cliente, comprador, customer, buyer, client' },
  /** The parties on a note that names them no other way, and else the places. */
  from: { alone: 'ship from', withColon: 'from, desde' },
  to: { alone: 'ship to', withColon: 'to, para, hasta' },
  load: {
    anywhere: `origen, fecha y lugar de carga, date and place of loading, date et lieu de chargement,
      lugar de carga, lugar y fecha de carga, lugar y fecha de carga de la mercancía,
      lugar de origen, lugar de recogida, punto de carga, dirección de carga, carga de la mercancía,
      toma en carga de la mercancía, recepción de la mercancía, place of loading, loading place,
      loading point, loading address, place and date of loading, place of taking over,
      place and date of taking over, place and date of taking over the goods, taking over the goods,
      place of collection, place of receipt, lieu de chargement, lieu et date de chargement,
      lieu d'enlèvement, lieu de prise en charge, lieu et date de la prise en charge,
      lieu et date de la prise en charge de la marchandise, prise en charge de la marchandise,
      Ort und Tag der Übernahme des Gutes, Übernahme des Gutes, luogo e data della presa in carico,
      local de carga, punto de recogida`,
    alone: `carga, recogida, cargar en, origin, loading, collection, pickup, collect from,
      loaded at, origine, chargement, enlèvement, prise en charge, départ, Ladeort`,
    withColon: 'load, salida, recoger en',
  },
  unload: {
    anywhere: `destino, destination, fecha y lugar de entrega, fecha y lugar de descarga,
      lugar y fecha de descarga, place and date of delivery, date et lieu de livraison,
      lugar de entrega, lugar de entrega de la mercancía, lugar previsto para la entrega,
      lugar de descarga, lugar y fecha de entrega, lugar de destino, punto de descarga,
      punto de entrega, dirección de entrega, entrega de la mercancía, place of delivery,
      place of delivery of the goods, place designated for delivery, place of unloading,
      unloading place, unloading point, delivery place, delivery address, delivery of the goods,
      lieu de livraison, lieu de déchargement, lieu prévu pour la livraison,
      lieu prévu pour la livraison de la marchandise, livraison de la marchandise,
      Auslieferungsort des Gutes, Ablieferung des Gutes, luogo previsto per la consegna,
      local de entrega, local de descarga`,
    alone: `descarga, entrega, entregar en, unloading, delivery, deliver to,
      livraison, déchargement, arrivée, Entladeort`,
    withColon: 'unload, drop off, llegada, livrer à',
  },
  loadDate: {
    anywhere: `fecha de carga, fecha de recogida, fecha del transporte, fecha de salida,
      fecha de realización del transporte, loading date, date of loading, collection date,
      pickup date, shipping date, date de chargement, date d'enlèvement, date de prise en charge`,
  },
  date: { alone: 'fecha, date, Datum, data' },
  issue: {
    anywhere: `formalizado en, establecido en, fecha de emisión, established in, date of issue,
      issue date, établie à, fait à, Ausgefertigt in`,
    alone: 'lugar y fecha, place and date, lieu et date',
  },
  reference: {
    anywhere: `carta de porte, documento de control, albarán, nota de entrega, consignment note,
      international consignment note, delivery note, waybill, lettre de voiture, bon de livraison,
      Frachtbrief, internationaler Frachtbrief, CMR`,
    alone: 'nº, documento nº, document nº, note nº, consignment nº',
  },
  /** Stands for the number of a note that has none. */
  order: {
    alone: 'referencia, ref, su ref, pedido, nº de pedido, reference, our ref, order, commande',
  },
  plate: {
    anywhere: `matrícula, matrículas, nº plate, licence plate, vehicle registration, immatriculation,
      nº d'immatriculation, vehicle reg, truck reg, truck registration, truck plate`,
    alone: `vehículo, tractora, cabeza tractora, camión, vehicle, truck, lorry, tractor, plate, plates,
      registration, reg, véhicule, tracteur, immat, plaque, Kennzeichen`,
  },
  trailer: {
    alone: 'remolque, semirremolque, trailer, semi-trailer, remorque, semi-remorque, Anhänger',
    withColon: 'semi',
  },
  total: { alone: 'total, totales, totals, totaux' },
  /** Boxes that a draft does not need. Knowing them keeps their content out of the others. */
  other: {
    anywhere: `transportista, porteador, porteadores sucesivos, transportistas sucesivos,
      empresa transportista, operador de transporte, reservas y observaciones, documentos anexos,
      documentos adjuntos, instrucciones, estipulaciones particulares, forma de pago, a pagar por,
      firma y sello, recibo de la mercancía, fecha de entrega, fecha de descarga,
      fecha prevista de entrega, este transporte queda sometido, observaciones, carrier,
      successive carriers, carrier's reservations, documents attached, documents handed,
      sender's instructions, special agreements, other useful particulars, cash on delivery,
      to be paid by, signature, goods received, delivery date, date of delivery, unloading date,
      this carriage is subject, instructions, transporteur, transporteurs successifs,
      réserves et observations, documents annexés, documents remis, conventions particulières,
      prescriptions d'affranchissement, remboursement, à payer par, marchandises reçues,
      date de livraison, date de déchargement, ce transport est soumis, Frachtführer,
      beigefügte Dokumente, Anweisungen des Absenders, Unterschrift`,
    alone: `conductor, firma, fdo, recibí, reservas, reembolso, documentos, notas,
      driver, haulier, remarks, notes, documents, signed, received by, chauffeur, conducteur,
      observations, réserves`,
  },
} satisfies Record<string, Wording>;

/** Labels inside the box of a party or a place. */
export const PARTS = {
  name: { alone: 'nombre, razón social, empresa, name, company, nom, raison sociale, société' },
  taxId: {
    alone: `CIF, NIF, DNI, NIE, IVA, nº IVA, VAT, tax id, TVA, nº TVA, SIRET, nº SIRET, SIREN, NIPC,
      NIP, P.IVA, USt-IdNr, BTW`,
  },
  address: {
    alone: 'dirección, domicilio, lugar, address, place, adresse, lieu, Anschrift, Ort',
    withColon: 'calle, street, rue',
  },
  postcode: { alone: 'código postal, CP, postcode, postal code, zip, code postal' },
  town: { alone: 'población, localidad, ciudad, municipio, town, city, ville, commune' },
  country: { alone: 'país, provincia, country, pays, Land' },
  aside: {
    anywhere: `hora de llegada, hora de salida, horario de apertura, time of arrival,
      time of departure, opening hours, warehouse opening hours, heure d'arrivée, heure de départ,
      heures d'ouverture`,
    alone: `tel, tlf, tfno, teléfono, móvil, fax, email, correo, contacto, horario, hora, phone,
      telephone, contact, attn, time, heure`,
  },
} satisfies Record<string, Wording>;

/** Words that only ever continue a label. */
export const SMALL_PRINT = `almacén dépôt entrepôt m3 aprox approx prevista previsto efectivo datos
  details transportada intracommunautaire stamp timbre nome indirizzo morada naam adres`;

/** What ends the name of a company. */
export const LEGAL_FORM =
  /[\s,](?:S\.? ?Coop(?:\. ?(?:V|And))?|S\.? ?A\.? ?R\.? ?L|S\.? ?[LA](?:\.? ?[USTL])?|S\.?[rp]\.?[lA]|C\.B|SASU|EURL|SNC|GmbH(?: & Co\.? KG)?|AG|Ltda?|Limited|PLC|Lda|[BN]\.?V|Sp\. z o\.o)\.?(?=[\s,;(]|$)/i;

export type Topic = keyof typeof TOPICS;
export type Part = keyof typeof PARTS;

export const isColumn = (meaning?: string) => meaning !== undefined && meaning in COLUMNS;
export const isTopic = (meaning: string): meaning is Topic => meaning in TOPICS;
export const isPart = (meaning: string): meaning is Part => meaning in PARTS;

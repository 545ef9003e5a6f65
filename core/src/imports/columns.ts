import type { Language } from '../language';
import { fold } from '../typed/fold';

type Titles = Record<Language, string> & { also?: string[] };

/** The columns of an import, in the template's order, with other titles that offices give them. */
const TITLES = {
  reference: { es: 'Referencia', en: 'Reference', also: ['ref', 'pedido', 'order'] },
  plannedDate: { es: 'Fecha de carga', en: 'Loading date', also: ['fecha', 'date'] },
  plannedDeliveryDate: {
    es: 'Fecha de entrega',
    en: 'Delivery date',
    also: ['fecha descarga', 'unloading date'],
  },
  shipperTaxId: { es: 'NIF del remitente', en: 'Shipper tax id', also: ['sender tax id'] },
  consigneeTaxId: { es: 'NIF del destinatario', en: 'Consignee tax id' },
  driverEmail: { es: 'Correo del conductor', en: 'Driver e-mail', also: ['conductor', 'driver'] },
  plate: { es: 'Matrícula', en: 'Plate', also: ['vehículo', 'tractora', 'vehicle'] },
  trailerPlate: { es: 'Remolque', en: 'Trailer', also: ['matrícula remolque'] },
  description: { es: 'Mercancía', en: 'Goods', also: ['descripción'] },
  packages: { es: 'Bultos', en: 'Packages' },
  packaging: { es: 'Embalaje', en: 'Packaging' },
  grossKg: {
    es: 'Peso (kg)',
    en: 'Weight (kg)',
    also: ['peso', 'peso bruto', 'peso bruto kg', 'kg', 'kilos', 'weight', 'gross weight kg'],
  },
  price: { es: 'Precio (€)', en: 'Price (€)', also: ['precio eur', 'price eur'] },
  contractReference: { es: 'Contrato', en: 'Contract' },
  instructions: { es: 'Instrucciones', en: 'Instructions' },
  loadAddress: { es: 'Dirección de carga', en: 'Loading address' },
  loadPostcode: { es: 'CP de carga', en: 'Loading postcode' },
  loadTown: { es: 'Población de carga', en: 'Loading town' },
  loadCountry: { es: 'País de carga', en: 'Loading country' },
  loadCoordinates: { es: 'Coordenadas de carga', en: 'Loading coordinates' },
  unloadAddress: { es: 'Dirección de descarga', en: 'Unloading address' },
  unloadPostcode: { es: 'CP de descarga', en: 'Unloading postcode' },
  unloadTown: { es: 'Población de descarga', en: 'Unloading town' },
  unloadCountry: { es: 'País de descarga', en: 'Unloading country' },
  unloadCoordinates: { es: 'Coordenadas de descarga', en: 'Unloading coordinates' },
  contractingShipperTaxId: { es: 'NIF del cargador contractual', en: 'Contracting shipper tax id' },
  specialPermit: { es: 'Autorización especial', en: 'Special permit' },
  marks: { es: 'Marcas', en: 'Marks' },
  adrClass: { es: 'Clase ADR', en: 'ADR class', also: ['adr'] },
  unNumber: { es: 'Número ONU', en: 'UN number' },
  shippingName: { es: 'Designación ADR', en: 'Shipping name' },
  packingGroup: { es: 'Grupo de embalaje', en: 'Packing group' },
  tunnelCode: { es: 'Código de túnel', en: 'Tunnel code' },
} satisfies Record<string, Titles>;

export type Column = keyof typeof TITLES;
export const COLUMN_TITLES: Record<Column, Titles> = TITLES;
export const COLUMNS = Object.keys(TITLES) as Column[];

export const REQUIRED_COLUMNS: Column[] = [
  'plannedDate',
  'shipperTaxId',
  'consigneeTaxId',
  'description',
  'packages',
  'grossKg',
];

const titleKey = (title: string) =>
  fold(title)
    .replace(/[^a-z]+/g, ' ')
    .replace(/\bc ?i ?f\b|\bn i f\b/, 'nif')
    .replace(/^(n|no|num|numero) /, '')
    .replace(/\bcorreo( electronico)?\b/, 'email')
    .replace(/\bcodigo postal\b/, 'cp')
    .replace(/\bdel?\b| /g, '');

const COLUMN_BY_TITLE = new Map(
  COLUMNS.flatMap((column) => {
    const { es, en, also = [] } = COLUMN_TITLES[column];
    return [column, es, en, ...also].map((title) => [titleKey(title), column] as const);
  }),
);

export const columnTitled = (title: string) => COLUMN_BY_TITLE.get(titleKey(title));

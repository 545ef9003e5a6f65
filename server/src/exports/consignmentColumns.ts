import type { Consignment, Timeline } from '@arriero/core/consignment/consignment';
import { adrClassesOf, goodsTotals } from '@arriero/core/consignment/goods';
import { formatAddress, placeOf } from '@arriero/core/consignment/places';
import { ROLE_WORDING, type Wording } from '@arriero/core/documents/wording';
import { COLUMN_TITLES } from '@arriero/core/imports/columns';
import { STATUS_LABELS } from '@arriero/core/labels';
import type { Language } from '@arriero/core/language';
import { toInstant } from '@arriero/core/time';
import type { ExportColumn } from './spreadsheet';

type Column = ExportColumn<Consignment>;

const TERMS_COLUMNS: Column[] = [
  { title: COLUMN_TITLES.reference, width: 16, getValue: (row) => row.reference },
  {
    title: COLUMN_TITLES.plannedDate,
    width: 15,
    format: 'date',
    getValue: (row) => new Date(row.plannedDate),
  },
  {
    title: COLUMN_TITLES.plannedDeliveryDate,
    width: 16,
    format: 'date',
    getValue: (row) => (row.plannedDeliveryDate ? new Date(row.plannedDeliveryDate) : null),
  },
  { title: ROLE_WORDING.shipper, width: 30, getValue: (row) => row.shipper.name },
  { title: COLUMN_TITLES.shipperTaxId, width: 18, getValue: (row) => row.shipper.taxId },
  {
    title: COLUMN_TITLES.loadAddress,
    width: 40,
    getValue: (row) => formatAddress(placeOf(row, 'load')),
  },
  { title: ROLE_WORDING.consignee, width: 30, getValue: (row) => row.consignee.name },
  { title: COLUMN_TITLES.consigneeTaxId, width: 18, getValue: (row) => row.consignee.taxId },
  {
    title: COLUMN_TITLES.unloadAddress,
    width: 40,
    getValue: (row) => formatAddress(placeOf(row, 'unload')),
  },
  { title: ROLE_WORDING.driver, width: 22, getValue: (row) => row.driverName },
  { title: COLUMN_TITLES.plate, width: 12, getValue: (row) => row.plate },
  { title: COLUMN_TITLES.trailerPlate, width: 13, getValue: (row) => row.trailerPlate },
  {
    title: COLUMN_TITLES.description,
    width: 30,
    getValue: (row) => row.goodsLines.map(({ description }) => description).join('; '),
  },
  {
    title: COLUMN_TITLES.packages,
    width: 10,
    getValue: (row) => goodsTotals(row.goodsLines).packages,
  },
  {
    title: COLUMN_TITLES.grossKg,
    width: 12,
    getValue: (row) => goodsTotals(row.goodsLines).grossKg,
  },
  {
    title: COLUMN_TITLES.adrClass,
    width: 10,
    getValue: (row) => adrClassesOf(row.goodsLines).join('; '),
  },
  {
    title: COLUMN_TITLES.price,
    width: 12,
    format: 'money',
    getValue: (row) => (row.priceCents === null ? null : row.priceCents / 100),
  },
  { title: COLUMN_TITLES.contractReference, width: 20, getValue: (row) => row.contractReference },
];

const TIMELINE_TITLES: [keyof Timeline, Wording][] = [
  ['arrived_load', { es: 'Llegada a la carga', en: 'Arrived to load' }],
  ['in_transit', { es: 'Salida de la carga', en: 'Left loaded' }],
  ['arrived_unload', { es: 'Llegada a la descarga', en: 'Arrived to unload' }],
  ['delivered', { es: 'Entregado', en: 'Delivered' }],
];

/** Excel has no time zones: the returned Date's UTC fields hold the wall time in `timeZone`. */
function toWallTime(instant: string | undefined, timeZone: string): Date | null {
  if (!instant) return null;
  return new Date(toInstant(new Date(instant), timeZone).replace(/[+-]\d\d:\d\d$/, 'Z'));
}

export function buildConsignmentColumns(language: Language, timeZone: string): Column[] {
  return [
    { title: { es: 'Número', en: 'Number' }, width: 14, getValue: (row) => row.number },
    {
      title: { es: 'Estado', en: 'Status' },
      width: 12,
      getValue: (row) => STATUS_LABELS[language][row.status],
    },
    ...TERMS_COLUMNS,
    ...TIMELINE_TITLES.map(([key, title]): Column => ({
      title,
      width: 20,
      format: 'dateTime',
      getValue: (row) => toWallTime(row.timeline[key], timeZone),
    })),
    {
      title: { es: 'Reservas', en: 'Reservations' },
      width: 40,
      getValue: (row) => row.reservations,
    },
    {
      title: { es: 'SHA-256 del e-CMR', en: 'SHA-256 of the e-CMR' },
      width: 66,
      getValue: (row) => row.docHash,
    },
  ];
}

import type { Consignment } from '../consignment/consignment';
import { adrEntry, goodsTotals, type GoodsLine } from '../consignment/goods';
import { formatAddress, isDomestic, placeOf } from '../consignment/places';
import type { Party, Terms } from '../consignment/terms';
import { formatDay, formatPackages, formatWeight, partyLines } from '../documents/format';
import { WORDS, type Wording } from '../documents/wording';

// Spain's control document (DeCA). Anyone with its address reads it, so it holds no price and
// nothing about a signer.

/** The data of Orden FOM/2861/2012, article 6, in printing order. */
export const DECA_LABELS = {
  contractingShipper: WORDS.contractingShipper,
  carrier: { es: 'Transportista efectivo', en: 'Actual carrier' },
  origin: { es: 'Origen', en: 'Origin' },
  destination: { es: 'Destino', en: 'Destination' },
  date: { es: 'Fecha del transporte', en: 'Transport date' },
  plate: { es: 'Matrícula del vehículo', en: 'Vehicle plate' },
  trailerPlate: { es: 'Matrícula del remolque', en: 'Trailer plate' },
  specialPermit: WORDS.specialPermit,
  weight: { es: 'Peso total', en: 'Total weight' },
  goods: { es: 'Mercancía', en: 'Goods' },
} satisfies Record<string, Wording>;
export type DecaField = keyof typeof DECA_LABELS;
export type DecaData = Record<DecaField, string>;
export const DECA_FIELDS = Object.keys(DECA_LABELS) as DecaField[];

/** Whoever hired the carrier. */
export const contractingShipperOf = (terms: Terms): Party =>
  terms.contractingShipper ?? terms.shipper;

export const describeGoods = (line: GoodsLine): string =>
  [line.description, formatPackages(line), formatWeight(line.grossKg), adrEntry(line)]
    .filter(Boolean)
    .join(' · ');

export const decaDataOf = (terms: Terms): DecaData => ({
  contractingShipper: partyLines(contractingShipperOf(terms)).join('\n'),
  carrier: partyLines(terms.carrier).join('\n'),
  origin: formatAddress(placeOf(terms, 'load')),
  destination: formatAddress(placeOf(terms, 'unload')),
  date: formatDay(terms.plannedDate),
  plate: terms.plate,
  trailerPlate: terms.trailerPlate ?? '',
  specialPermit: terms.specialPermit ?? '',
  weight: formatWeight(goodsTotals(terms.goodsLines).grossKg),
  goods: terms.goodsLines.map(describeGoods).join('\n'),
});

const REQUIRED: [Wording, (terms: Terms) => unknown][] = [
  [
    { es: 'nombre del cargador contractual', en: "contracting shipper's name" },
    (terms) => contractingShipperOf(terms).name,
  ],
  [
    { es: 'NIF del cargador contractual', en: "contracting shipper's tax id" },
    (terms) => contractingShipperOf(terms).taxId,
  ],
  [
    { es: 'domicilio del cargador contractual', en: "contracting shipper's address" },
    (terms) => contractingShipperOf(terms).address,
  ],
  [{ es: 'NIF del transportista', en: "carrier's tax id" }, ({ carrier }) => carrier.taxId],
  [{ es: 'localidad de origen', en: 'town of origin' }, ({ loadTown }) => loadTown],
  [{ es: 'localidad de destino', en: 'town of destination' }, ({ unloadTown }) => unloadTown],
  [
    { es: 'peso de la mercancía', en: 'weight of the goods' },
    ({ goodsLines }) => goodsLines.length > 0 && goodsLines.every(({ grossKg }) => grossKg > 0),
  ],
  [{ es: 'matrícula del vehículo', en: 'vehicle plate' }, ({ plate }) => plate],
];

/** Required data that these terms lack. It blocks no step: the apps only say so. */
export const missingFromDeca = (terms: Terms): Wording[] =>
  REQUIRED.filter(([, isPresent]) => !isPresent(terms)).map(([name]) => name);

export type DecaState = 'notNeeded' | 'unpublished' | 'published' | 'revoked';

export function decaStateOf(consignment: Consignment): DecaState {
  if (consignment.decaFileId) return consignment.decaUrl ? 'published' : 'revoked';
  return isDomestic(consignment) && consignment.status !== 'cancelled'
    ? 'unpublished'
    : 'notNeeded';
}

import type { GoodsLine } from '../consignment/goods';
import { formatAddress } from '../consignment/places';
import type { Party } from '../consignment/terms';

// A document is read in two languages and must come out the same on every device, so nothing here
// follows a locale or a time zone.

const NO_BREAK_SPACE = '\u00A0';

/** Thousands are set apart by a space, because "22.400" means two things in two languages. */
function withSeparators(decimal: string): string {
  const [whole = '', ...fraction] = decimal.split('.');
  return [whole.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE), ...fraction].join(',');
}

export const formatQuantity = (quantity: number): string =>
  withSeparators(String(Number(quantity.toFixed(3))));

export const formatWeight = (kg: number): string => `${formatQuantity(kg)}${NO_BREAK_SPACE}kg`;

export const formatEuros = (cents: number): string =>
  `${withSeparators((cents / 100).toFixed(2))}${NO_BREAK_SPACE}€`;

/** A calendar date, or the day of an instant in the place where it happened. */
export const formatDay = (dateOrInstant: string): string =>
  dateOrInstant.slice(0, 10).split('-').reverse().join('/');

/** The time that the clock showed where it happened, with that place's offset. */
export function formatMoment(instant: string): string {
  const offset = instant.endsWith('Z') ? '+00:00' : instant.slice(-6);
  return `${formatDay(instant)} ${instant.slice(11, 16)} UTC${offset}`;
}

/** Name, tax id and address, less what is not known. */
export const partyLines = (party: Party): string[] =>
  [party.name, party.taxId && `NIF/VAT ${party.taxId}`, formatAddress(party)].filter(Boolean);

export const formatPackages = ({ packages, packaging }: GoodsLine): string =>
  `${formatQuantity(packages)} ${packaging}`.trim();

/** Shows at most half of an ID. A DNI comes out as Spain's data protection agency advises. */
export function maskIdDocument(idDocument: string): string {
  const characters = [...idDocument];
  const end = characters.length - 2;
  const start = end - Math.min(4, Math.floor(characters.length / 2));
  return characters.map((character, at) => (at >= start && at < end ? character : '*')).join('');
}

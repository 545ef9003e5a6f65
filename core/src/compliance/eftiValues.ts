import { compact, isSpanishPlate } from '../directory/identifiers';
import { fold } from '../typed/fold';

// Values as the eFTI common data set writes them. `@name` is an attribute and `#` the text.

/** The schema limits each text and lets it repeat, so a long one is split, between words if it can be. */
export const inParts = (text: string | null, maxLength: number): string[] =>
  text?.match(new RegExp(`\\S.{0,${maxLength - 1}}(?=\\s|$)|\\S{${maxLength}}`, 'gsu')) ?? [];

const digitsOf = (text: string) => text.replace(/\D/g, '');

export const day = (date: string | undefined) =>
  date && { '@formatId': '102', '#': digitsOf(date.slice(0, 10)) };

export const localTime = (date: string | null, time: string) =>
  date && { '@formatId': '203', '#': digitsOf(date + time) };

export function moment(instant: string | undefined) {
  if (!instant) return undefined;
  const offset = instant.endsWith('Z') ? '+0000' : instant.slice(-6).replace(':', '');
  return { '@formatId': '205', '#': digitsOf(instant.slice(0, 16)) + offset };
}

/** At most six decimals, and never an exponent. */
export const decimal = (value: number | null) => value?.toFixed(6).replace(/\.?0+$/, '');

export const kilograms = (kg: number) => ({ '@unitId': 'KGM', '#': decimal(kg) });

/** UNECE Recommendation 21. */
const PACKAGE_CODES: [RegExp, string][] = [
  [/^(euro)?pal+et?(te)?s?\b/, 'PX'],
  [/^(bidon|drum|fut)/, 'DR'],
  [/^(caja|box|caisse)/, 'BX'],
  [/^(saco|sack|sacs?\b)/, 'SA'],
  [/^(rollo|rolls?\b|rouleau)/, 'RO'],
  [/^(bulto|paquete|package|colis)/, 'PK'],
];

export const packageCodeOf = (packaging: string): string | undefined =>
  PACKAGE_CODES.find(([pattern]) => pattern.test(fold(packaging)))?.[1];

/** Only Spain's national series tells its country: a provincial plate looks like a Bulgarian one. */
export const countryOfPlate = (plate: string | null): string | undefined =>
  plate && isSpanishPlate(plate) && /\D{3}$/.test(compact(plate)) ? 'ES' : undefined;

import { LANGUAGES, type Language } from '../language';
import { fold } from '../typed/fold';

/** Where a truck from Spain can go by road and ferry. */
export const COUNTRIES = `AD AL AM AT AZ BA BE BG BY CH CY CZ DE DK DZ EE ES FI FR GB GE GI GR HR HU
  IE IR IS IT KZ LI LT LU LV MA MC MD ME MK MR MT NL NO PL PT RO RS RU SE SI SK SM SN TN TR UA UZ
  XK`.split(/\s+/);

export const countryName = (code: string, language: Language): string =>
  new Intl.DisplayNames(language, { type: 'region' }).of(code) ?? code;

const CODE_BY_NAME = new Map(
  LANGUAGES.flatMap((language) =>
    COUNTRIES.map((code) => [fold(countryName(code, language)), code] as const),
  ),
).set('uk', 'GB');

/** The code of a country named in Spanish or English. Anything else comes back as it is. */
export const countryCode = (written: string): string => CODE_BY_NAME.get(fold(written)) ?? written;

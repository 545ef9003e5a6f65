import { LANGUAGES, type Language } from '../language';
import { ROAD_COUNTRIES } from '../roadCountries';
import { fold } from '../typed/fold';

// Hermes has no `Intl.DisplayNames`, so the phone takes its names from `scan/countries.ts`.
export const countryName = (code: string, language: Language): string =>
  new Intl.DisplayNames(language, { type: 'region' }).of(code) ?? code;

const CODE_BY_NAME = new Map(
  LANGUAGES.flatMap((language) =>
    ROAD_COUNTRIES.map((code) => [fold(countryName(code, language)), code] as const),
  ),
).set('uk', 'GB');

/** The code of a country named in Spanish or English. Anything else comes back as it is. */
export const countryCode = (written: string): string => CODE_BY_NAME.get(fold(written)) ?? written;

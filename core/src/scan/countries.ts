import countries from 'i18n-iso-countries';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import type { Language } from '../language';
import { ROAD_COUNTRIES } from '../roadCountries';
import { fold } from '../typed/fold';

const LOCALES = [es, en, fr];
LOCALES.forEach((locale) => countries.registerLocale(locale));

const OWN_NAMES: Record<string, string[]> = {
  AT: ['Österreich'],
  BE: ['België'],
  CH: ['Schweiz'],
  CZ: ['Chequia'],
  DE: ['Deutschland'],
  ES: ['Espanya', 'Espanha', 'Spanien', 'Spagna'],
  GB: ['England', 'Inglaterra', 'Scotland', 'Wales'],
  NL: ['Nederland', 'Holanda', 'Holland'],
  PL: ['Polska'],
};

const keyOf = (name: string) => fold(name).replace(/[^a-z\d]/g, '');

/** Limited to `ROAD_COUNTRIES`, so that the town of Granada does not match the country. */
const CODE_BY_NAME = new Map(
  ROAD_COUNTRIES.flatMap((code) =>
    LOCALES.flatMap(({ locale }) => countries.getName(code, locale, { select: 'all' }) ?? [])
      .concat(OWN_NAMES[code] ?? [])
      .map((name) => [keyOf(name), code]),
  ),
);

/** The code of a country written by name or as its code. */
export const countryCode = (written: string): string | undefined =>
  ROAD_COUNTRIES.includes(written) ? written : CODE_BY_NAME.get(keyOf(written));

export const countryName = (code: string, language: Language): string =>
  countries.getName(code, language) ?? code;

import countries from 'i18n-iso-countries';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import type { Language } from '../language';
import { fold } from '../typed/fold';

const LOCALES = [es, en, fr];
LOCALES.forEach((locale) => countries.registerLocale(locale));

/** Where a truck can get to. With the whole world, Granada would be an island. */
export const ROAD_COUNTRIES = `AD AL AM AT AZ BA BE BG BY CH CY CZ DE DK DZ EE ES FI FR GB GE GI GR
  HR HU IE IT KZ LI LT LU LV MA MC MD ME MK MR MT NL NO PL PT RO RS RU SE SI SK SM TN TR UA XK`.split(
  /\s+/,
);

const OWN_NAMES: Record<string, string[]> = {
  AT: ['Österreich'],
  BE: ['België'],
  CH: ['Schweiz'],
  DE: ['Deutschland'],
  ES: ['Espanya', 'Espanha', 'Spanien', 'Spagna'],
  GB: ['England', 'Inglaterra', 'Scotland', 'Wales'],
  NL: ['Nederland', 'Holanda', 'Holland'],
  PL: ['Polska'],
};

const keyOf = (name: string) => fold(name).replace(/[^a-z\d]/g, '');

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

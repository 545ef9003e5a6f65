import { ROAD_COUNTRIES } from '../../roadCountries';
import { asFigures, doubtful, likelyIf, verified, type Reading } from './reading';

const LABEL = String.raw`\b(?:N[º°] ?)?(?:[CN]\.? ?I\.? ?F|DNI|NIPC?|VAT|TVA|IVA|SIRE[NT])\b\.?(?: (?:No|N[º°]|Reg|number|ID)\b\.?)*[\s:]*`;
const ANY_ID = String.raw`(?:[A-Z]{1,3}[ -]?)?\d[\dA-Z]*(?:[ .-]\d[\dA-Z]*)*(?:-[A-Z]\b)?`;
const SPANISH_ID = String.raw`(?:ES[ -]?)?(?:[A-HJNP-SU-Z][ -]?\d\d\.?\d{3}\.?\d\d-?[\dA-Z]|\d{8}-?[A-Z])`;
const VAT_NUMBER = String.raw`(?:${ROAD_COUNTRIES.join('|')}) ?U?\d(?: ?[\dB]){7,11}`;

/** A tax id inside other text: any code after its label, or a well-formed one with none. */
export const TAX_ID = new RegExp(`${LABEL}(${ANY_ID})|\\b(${SPANISH_ID}|${VAT_NUMBER})\\b`);

const FOREIGN_FORM = /^((DE|PT|GB)\d{9}|(BE|PL)\d{10}|IT\d{11}|NL\d{9}B\d\d|ATU\d{8}|\d{14})$/;

function isCompanyId(id: string): boolean {
  if (!/^[A-HJNP-SUVW]\d{7}[\dA-J]$/.test(id)) return false;
  const sum = [...id.slice(1, 8)]
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 2 : 1))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  const check = (10 - (sum % 10)) % 10;
  return id[8] === String(check) || id[8] === 'JABCDEFGHI'[check];
}

function isPersonId(id: string): boolean {
  const number = Number(
    id.slice(0, 8).replace(/^[XYZ]/, (letter) => String('XYZ'.indexOf(letter))),
  );
  return id.length === 9 && id[8] === 'TRWAGMYFPDXBNJZSQVHLCKE'[number % 23];
}

const isSpanishId = (id: string) =>
  [isCompanyId, isPersonId].some((is) => is(id.replace(/^ES/, '')));

const isFrenchId = (id: string) =>
  /^FR\d{11}$/.test(id) && Number(id.slice(2, 4)) === (12 + 3 * (Number(id.slice(4)) % 97)) % 97;

export function readTaxId(written: string): Reading | undefined {
  const id = written.replace(/[^\dA-Za-z]/g, '');
  if (!/^.{8,16}$/.test(id) || !/\d{3}/.test(id)) return undefined;
  const prefixLength = /^(FR|ES.|.)/.exec(id)?.[0].length;
  const mended = id.slice(0, prefixLength).replace(/8$/, 'B') + asFigures(id.slice(prefixLength));
  const checked = [id.toUpperCase(), mended].find((form) => isSpanishId(form) || isFrenchId(form));
  if (!checked) return likelyIf(FOREIGN_FORM.test(id), id.toUpperCase());
  return checked === id.toUpperCase() ? verified(checked) : doubtful(checked);
}

export const countryOfTaxId = (id: string): string | undefined =>
  /^([A-Z]\d{7}.|\d{8}[A-Z])$/.test(id) ? 'ES' : ROAD_COUNTRIES.find((code) => id.startsWith(code));

import type { Address } from '../../consignment/places';
import { fold } from '../../typed/fold';
import { countryCode } from '../countries';
import { doubtful, likely, likelyIf, verified, wording, type Readings } from './reading';

export const STREET_WORD =
  /(?:^|\s)(?:c\/|(?:calle|carrer|avda|av|avenida|avinguda|ctra|carretera|camino|cam[ií]|paseo|plaza|pol|pol[ií]gono|p\.i|parque|paraje|nave|muelle|ronda|rue|avenue|bd|boulevard|chemin|route|quai|all[ée]e|impasse|z\.?[ia]c?|street|road|lane|unit|estate|rua|via)(?=[\s.,]|$))/i;

const SPANISH_PROVINCE = new RegExp(
  `^(${`a coruna,la coruna,alava,araba,albacete,alicante,almeria,asturias,avila,badajoz,baleares,
  barcelona,bizkaia,vizcaya,burgos,caceres,cadiz,cantabria,castellon,ciudad real,cordoba,cuenca,
  gipuzkoa,guipuzcoa,girona,granada,guadalajara,huelva,huesca,jaen,la rioja,las palmas,leon,lleida,
  lugo,madrid,malaga,murcia,navarra,ourense,palencia,pontevedra,salamanca,segovia,sevilla,soria,
  tarragona,tenerife,teruel,toledo,valencia,valladolid,zamora,zaragoza`.replace(/,\s*/g, '|')})$`,
);
const POSTAL_PREFIXES: Record<string, string> = {
  A: 'AT',
  B: 'BE',
  D: 'DE',
  E: 'ES',
  F: 'FR',
  I: 'IT',
  L: 'LU',
  P: 'PT',
};

/** Abbreviations of Spanish provinces that are also country codes: "Níjar (AL)" is not in Albania. */
const PROVINCE_CODE = /^(AL|BA|GI|GR|HU|LU|MA|SE)$/;
/** "Sin número", which is also Senegal's code. */
const NO_HOUSE_NUMBER = 'SN';

const BRITISH_POSTCODE = /\b()([A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2})\b/;
/** The surest forms first: four figures could also be a house number. */
const POSTCODES = [
  /(?:^|\s)(?:C\.?P\.? ?|([A-Z]{1,2}) ?- ?)?(\d{5}|\d{4}-\d{3})(?=\s|$|-\p{L})/u,
  BRITISH_POSTCODE,
  /^(?:([A-Z]{1,2})-)?(\d\d-\d{3}|\d{4} ?[A-Z]{2}(?= )|\d{4})(?= \p{Lu}\D*$)/u,
];

const isProvince = (text: string) => SPANISH_PROVINCE.test(fold(text));
const isStreet = (text: string) => /\d/.test(text) || STREET_WORD.test(text);
const isNumberedStreet = (text: string) => /^\d{4} /.test(text) && STREET_WORD.test(text);

/** Splits at commas, dashes and brackets, but not inside "km 4,5". Drops a French "Cedex 2". */
export const segmentsOf = (text: string): string[] =>
  text
    .replace(/ cedex(?: \d\d?)?\b/i, '')
    .replace(/(km\.? ?\d+),(\d{1,3})\b/gi, '$1\0$2')
    .split(/[,;·•()]|\s[-–—/]\s/)
    .map((segment) => segment.replace('\0', ',').replace(/^[\s.:–—/-]+|[\s:–—/-]+$/g, ''))
    .filter(Boolean);

/** The country that `text` names, given the segments around the one that it ends. */
function findCountry(text: string, segments: string[], index: number): string | undefined {
  if (text === NO_HOUSE_NUMBER || PROVINCE_CODE.test(text)) return undefined;
  const [previous, next] = [segments[index - 1], segments[index + 1]];
  // A single letter is a country after a town, as in "Murcia (E)", and a door after a street.
  const followsTown = previous && !isStreet(previous.replace(/^\d{4,5} /, ''));
  if (followsTown && !next && text === segments[index] && /^[A-Z]$/.test(text)) {
    return POSTAL_PREFIXES[text];
  }
  const code = countryCode(text);
  // "Andorra (Teruel)" is a Spanish town.
  return code !== 'ES' && next && isProvince(next) ? undefined : code;
}

/** Takes the country out, whether it stands alone or ends the town's segment. */
function takeCountry(segments: string[]): { country?: string; rest: string[] } {
  for (const [index, segment] of [...segments.entries()].reverse()) {
    const words = segment.replace(/\.$/, '').split(' ');
    for (let start = Math.max(0, words.length - 3); start < words.length; start++) {
      const before = words.slice(0, start).join(' ');
      const country = findCountry(words.slice(start).join(' '), segments, index);
      const namesStreet =
        /\b(de|del|of|du)$/i.test(before) ||
        (before && index < segments.length - 1 && !/\d{4}/.test(before)) ||
        (STREET_WORD.test(before) && !/\d{4}/.test(before));
      if (country && !namesStreet) {
        return {
          country,
          rest: segments.map((kept, at) => (at === index ? before : kept)).filter(Boolean),
        };
      }
    }
  }
  return { rest: segments };
}

interface Split {
  street: string[];
  town?: string;
  postcode?: string;
  postalCountry?: string;
}

function splitAtPostcode(segments: string[]): Split | undefined {
  for (const form of POSTCODES) {
    const index = segments
      .map((segment) => form.test(segment) && !isNumberedStreet(segment))
      .lastIndexOf(true);
    const match = form.exec(segments[index] ?? '');
    if (!match) continue;
    const [written, prefix = '', postcode] = match;
    const before = [...segments.slice(0, index), ...segmentsOf(match.input.slice(0, match.index))];
    const [beside] = segmentsOf(match.input.slice(match.index + written.length));
    const after = segments.slice(index + 1);
    const townComesFirst = !beside && !isStreet(before.at(-1) ?? '0');
    const town = beside ?? (townComesFirst ? before.pop() : after.shift());
    const postalCountry =
      form === BRITISH_POSTCODE ? 'GB' : (POSTAL_PREFIXES[prefix] ?? countryCode(prefix));
    return {
      street: before.length > 0 ? before : after.filter(isStreet),
      town,
      postcode,
      postalCountry,
    };
  }
  return undefined;
}

function splitAtTown(segments: string[]): Split {
  const names = segments.filter((segment) => !isStreet(segment));
  const town =
    names.length > 1 && isProvince(names.at(-1) ?? '') && segments.at(-2) === names.at(-2)
      ? names.at(-2)
      : names.at(-1);
  const townAt = town ? segments.indexOf(town) : segments.length;
  const street = segments.filter(
    (segment, index) => index < townAt || (index > townAt && STREET_WORD.test(segment)),
  );
  return { street, town };
}

/** "Onda Castellón" is a town and its province; "Humanes de Madrid" is all town. */
function splitOffProvince(segment: string): string[] {
  const [, town = '', last = ''] = /^(\d{5} \D+) (\S+)$/.exec(segment) ?? [];
  return isProvince(last) && !/ (de|del|la|a)$/i.test(town) ? [town, last] : [segment];
}

/** An address from its segments, in the order that they are written. */
export function readAddress(segments: string[]): Readings<Address> {
  const { country, rest: postal } = takeCountry(segments);
  const rest = postal.filter((segment) => !PROVINCE_CODE.test(segment)).flatMap(splitOffProvince);
  const { street, town, postcode, postalCountry } = splitAtPostcode(rest) ?? splitAtTown(rest);
  const address = street.join(', ');
  const implied = postalCountry ?? ([...rest, town ?? ''].some(isProvince) ? 'ES' : undefined);
  const readings: Readings<Address> = {};
  if (address)
    readings.address = wording(
      address,
      isStreet(address) && town !== undefined && street.length < 4,
    );
  if (postcode)
    readings.postcode = likelyIf(
      !/^(ES|FR|DE|IT)$/.test(country ?? implied ?? '') || /^\d{5}$/.test(postcode),
      postcode,
    );
  if (town)
    readings.town = /\d/.test(town)
      ? doubtful(town)
      : wording(town.replace(/\.$/, ''), postcode !== undefined || street.every(isStreet));
  if (country) readings.country = verified(country);
  else if (implied) readings.country = likely(implied);
  return readings;
}

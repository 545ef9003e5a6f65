import type { Address } from '../../consignment/places';
import type { Party } from '../../consignment/terms';
import { boxesAbout, type Box } from '../layout/boxes';
import type { Entry } from '../layout/entries';
import { LEGAL_FORM, type Part, type Topic } from '../layout/vocabulary';
import { readAddress, segmentsOf, STREET_WORD } from './address';
import { withoutDates } from './date';
import { likely, wording, type Readings } from './reading';
import { countryOfTaxId, readTaxId, TAX_ID } from './taxId';

const CONTACT =
  /\b(?:tel|tél|tlf|tfno|fax|phone)\b[\s.:]*[+\d][\d\s().-]*|\+\d[\d ]{8,}|[\w.-]+@\S+|www\.\S+/gi;
const WRITING_ORDER: (Part | undefined)[] = [
  'name',
  undefined,
  'address',
  'postcode',
  'town',
  'country',
];

/** The first box filled in, and later ones such as "CIF del remitente" that add a part to it. */
function entriesAbout(boxes: Box[], topics: Topic[]): Entry[] {
  const filled = boxesAbout(boxes, ...topics).filter(({ entries }) =>
    entries.some(({ text }) => text.length > 2 && /[\p{L}\d]/u.test(withoutDates(text))),
  );
  const ofOneTopic = filled.filter(({ topic }) => topic === filled[0]?.topic);
  const main = ofOneTopic.find(({ entries }) => !entries[0]?.part);
  return ofOneTopic
    .filter((box) => box === main || box.entries[0]?.part)
    .flatMap(({ entries }) => entries)
    .filter(({ text, part }) => part !== 'aside' && (text.length > 2 || /^[A-Z]{2}$/.test(text)));
}

/** The lines of a name and address, without the tax id, dates and phones written among them. */
function postalLines(entries: Entry[]): string[] {
  const postal = entries.filter(({ part }) => part !== 'taxId');
  if (postal.slice(1).every(({ part }) => part)) {
    postal.sort((a, b) => WRITING_ORDER.indexOf(a.part) - WRITING_ORDER.indexOf(b.part));
  }
  const afterTaxId = entries
    .filter(({ part }) => part === 'taxId')
    .flatMap(({ text }) => segmentsOf(text).slice(1));
  return [...postal.map(({ text }) => text), ...afterTaxId]
    .map((text) => withoutDates(text.replace(TAX_ID, ',').replace(CONTACT, ',')))
    .filter((text) => /[\p{L}\d]/u.test(text));
}

/** Where the name ends on a line that may go on with the address. */
function nameLength(line: string, isOnlyLine: boolean): number {
  const legalForm = LEGAL_FORM.exec(line);
  if (legalForm) return legalForm.index + legalForm[0].length;
  if (!isOnlyLine && !/\d/.test(line)) return line.length;
  const breaks = [/[,;·(]|\s[-–—]\s/, ...(/\d/.test(line) ? [STREET_WORD] : [])];
  return Math.min(line.length, ...breaks.map((mark) => line.search(mark)).filter((at) => at > 0));
}

function findTaxId(entries: Entry[]) {
  return entries
    .map(({ text, part }) => {
      const [, labelled, bare] = TAX_ID.exec(text) ?? [];
      return readTaxId(labelled ?? bare ?? (part === 'taxId' ? (segmentsOf(text)[0] ?? '') : ''));
    })
    .find(Boolean);
}

export function readParty(boxes: Box[], ...topics: Topic[]): Readings<Party> {
  const entries = entriesAbout(boxes, topics);
  const [first = '', ...others] = postalLines(entries);
  const startsWithAddress =
    /\d/.test(first) &&
    !LEGAL_FORM.test(first) &&
    (first.search(STREET_WORD) === 0 || /^\d+,? /.test(first));
  const length = startsWithAddress ? 0 : nameLength(first, others.length === 0);
  const name = first.slice(0, length).replace(/^[\s,]+|[\s,(–—-]+\)?$/g, '');
  const address = readAddress([first.slice(length), ...others].flatMap(segmentsOf));
  const taxId = findTaxId(entries);
  const taxCountry = taxId && address.town && countryOfTaxId(taxId.value);
  const runsOn = others.some((line) => LEGAL_FORM.test(line));
  return {
    name: name ? wording(name, !runsOn && /^[\p{Lu}\d]/u.test(name)) : undefined,
    taxId,
    ...address,
    country: address.country ?? (taxCountry ? likely(taxCountry) : undefined),
  };
}

export const readPlace = (boxes: Box[], ...topics: Topic[]): Readings<Address> =>
  readAddress(postalLines(entriesAbout(boxes, topics)).flatMap(segmentsOf));

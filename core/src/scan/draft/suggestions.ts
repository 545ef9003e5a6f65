import { distance } from 'fastest-levenshtein';
import type { Address } from '../../consignment/places';
import type { Client, Vehicle } from '../../directory/records';
import { fold } from '../../typed/fold';
import { LEGAL_FORM } from '../layout/vocabulary';

const MOST_SUGGESTIONS = 3;
const SHORTEST_CLUE = 3;
const SLIPS_PER_LETTER = 0.3;

const keyOf = (text = '') => fold(text.replace(LEGAL_FORM, '')).replace(/[^\p{L}\d]/gu, '');

/** From 0, when one text holds the other, to 1, when they have nothing in common. */
function difference(written: string | undefined, known: string): number {
  const [a, b] = [keyOf(written), keyOf(known)];
  if (Math.min(a.length, b.length) < SHORTEST_CLUE) return 1;
  const slips = distance(a, b) / Math.max(a.length, b.length);
  return a.includes(b) || b.includes(a) ? slips * SLIPS_PER_LETTER : slips;
}

const closest = <Known>(records: Known[], differenceOf: (record: Known) => number): Known[] =>
  records
    .map((record) => ({ record, gap: differenceOf(record) }))
    .filter(({ gap }) => gap <= SLIPS_PER_LETTER)
    .sort((a, b) => a.gap - b.gap)
    .slice(0, MOST_SUGGESTIONS)
    .map(({ record }) => record);

/** Clients that a misread or half-typed name or tax id may stand for, the likeliest first. */
export const suggestClients = (clients: Client[], party: { name: string; taxId?: string }) =>
  closest(clients, ({ name, taxId }) =>
    Math.min(difference(party.name, name), difference(party.taxId, taxId)),
  );

export const suggestVehicles = (vehicles: Vehicle[], written?: string) =>
  closest(vehicles, ({ plate }) => difference(written, plate));

/** Whether nothing that is written of a place says that it is somewhere other than `known`. */
export const mayBeAt = (place: Partial<Address>, known: Address): boolean =>
  (['address', 'postcode', 'town', 'country'] as const).every(
    (part) => !place[part] || keyOf(place[part]) === keyOf(known[part]),
  );

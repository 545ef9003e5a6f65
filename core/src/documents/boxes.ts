import { BOX_LABELS, type BoxNumber, type Phrase, type Wording } from './wording';

/** One line of a box. */
export interface Entry {
  label?: Phrase;
  value: Phrase;
  tone?: 'strong' | 'warning' | 'fine';
}

export interface Heading {
  number: BoxNumber;
  label: Wording;
}

export interface Box extends Heading {
  entries: Entry[];
}

export type PossibleEntry = Omit<Entry, 'value'> & { value: Phrase | null | undefined };

/** Leaves out the lines that have nothing to say. */
export const stated = (entries: PossibleEntry[]): Entry[] =>
  entries.flatMap(({ value, ...entry }) => (value ? [{ ...entry, value }] : []));

export const heading = (number: BoxNumber): Heading => ({ number, label: BOX_LABELS[number] });

export const box = (number: BoxNumber, entries: PossibleEntry[] = []): Box => ({
  ...heading(number),
  entries: stated(entries),
});

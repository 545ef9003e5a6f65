import { distance } from 'fastest-levenshtein';
import { fold } from '../../typed/fold';
import { PARTS, SMALL_PRINT, TOPICS, type Wording } from './vocabulary';

/** A phrase of the vocabulary, found at the start of a text. */
export interface Phrase {
  meaning: string;
  use: keyof Wording;
  /** Where it ends in the text. */
  end: number;
  slips: number;
  isOneWord: boolean;
}

const WORD = /n\.?\s?[º°ª*?]|[\p{L}\p{N}]+/giu;
const LINKING_WORD = /^(del?|la|las|los|el|y|of|the|and|d|du|des|le|et|der|und)$/;
const NUMBER_SIGN = /^(n\W*[º°ª*?]|no|nr|nro|num|numero|number)$/;
const LONGEST_PHRASE = 70;

/** Spells alike what people abbreviate or leave out, and what text recognition confuses. */
function keyOf(word: string): string {
  const folded = fold(word);
  if (LINKING_WORD.test(folded)) return '';
  if (NUMBER_SIGN.test(folded)) return '#';
  if (/^\d+$/.test(folded)) return folded;
  return folded.replace(/rn/g, 'm').replace(/[i1]/g, 'l').replace(/0/g, 'o').replace(/5/g, 's');
}

const keysOf = (text: string) => (text.match(WORD) ?? []).map(keyOf).filter(Boolean);

const ENTRIES = Object.entries<Wording>({ ...TOPICS, ...PARTS }).flatMap(([meaning, wording]) =>
  (['anywhere', 'alone', 'withColon'] as const).flatMap((use) =>
    (wording[use]?.split(',') ?? [])
      .map(keysOf)
      .map((words) => ({ meaning, use, words, key: words.join('') })),
  ),
);

const PRINTED_WORDS = [
  ...new Set([...ENTRIES.flatMap(({ words }) => words), ...keysOf(SMALL_PRINT)]),
];

/** How many letters of `read` are wrong; undefined when too many for it to be `printed`. */
function slipsBetween(read: string, printed: string, leniency = 0): number | undefined {
  const allowed = Math.floor((printed.length + leniency) / 5.5);
  if (Math.abs(read.length - printed.length) > allowed) return undefined;
  const slips = distance(read, printed);
  return slips <= allowed ? slips : undefined;
}

/** The longest and closest phrase with which the text begins. */
export function leadingPhrase(text: string): Phrase | undefined {
  let best: Phrase | undefined;
  let bestScore = 0;
  let read = '';
  // No phrase spans a colon: "Dirección: Ctra." is not a misread "Dirección de carga".
  const [beforeColon = ''] = text.slice(0, LONGEST_PHRASE).split(':');
  for (const { 0: word, index } of beforeColon.matchAll(WORD)) {
    const wordKey = keyOf(word);
    read += wordKey;
    if (!read || /^\d+$/.test(word)) break;
    if (!wordKey) continue;
    const end = index + word.length;
    // The start of a code, such as "CMR-0451".
    if (/^[/-]\d/.test(text.slice(end, end + 2))) break;
    for (const { key, words, meaning, use } of ENTRIES) {
      const slips = slipsBetween(read, key, text[end] === ':' ? 1 : 0);
      if (slips === undefined || key.length - 2 * slips <= bestScore) continue;
      best = { meaning, use, end, slips, isOneWord: words.length === 1 };
      bestScore = key.length - 2 * slips;
    }
  }
  return best;
}

type PhraseMatch = Phrase & { start: number };

/** Yields the phrases of `text` in order. Matching is costly, so it stops when the caller does. */
export function* iteratePhrases(text: string): Generator<PhraseMatch> {
  let pending: PhraseMatch | undefined;
  for (const { index: start } of text.matchAll(WORD)) {
    if (pending && start >= pending.end) {
      yield pending;
      pending = undefined;
    }
    if (pending?.slips === 0) continue;
    const phrase = leadingPhrase(text.slice(start));
    if (!phrase) continue;
    const match = { ...phrase, start, end: start + phrase.end };
    if (!pending || isCloserMatch(match, pending)) pending = match;
  }
  if (pending) yield pending;
}

/** "S.L. Destinatario" matches with two errors, and "Destinatario" inside it with none. */
const isCloserMatch = (inner: PhraseMatch, outer: PhraseMatch) =>
  inner.end === outer.end && inner.meaning === outer.meaning && inner.slips < outer.slips;

export const phrasesIn = (text: string): PhraseMatch[] => [...iteratePhrases(text)];

/** Whether the text is mostly the words that forms print. */
export function soundsPrinted(text: string): boolean {
  const words = keysOf(text);
  const printed = words.filter((word) =>
    PRINTED_WORDS.some((known) => slipsBetween(word, known, 1) !== undefined),
  );
  return printed.join('').length >= 0.7 * words.join('').length;
}

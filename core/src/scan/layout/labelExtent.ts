import { leadingPhrase, phrasesIn, soundsPrinted, type Phrase } from './phrases';
import { isColumn, isTopic, LEGAL_FORM } from './vocabulary';

export const withoutHints = (text: string): string => text.replace(/\([^)]*(?:\)|$)/g, '');

/** A colon ends the label, unless it is a later one's, as in "Remitente Acme CIF:". */
function lengthToColon(rest: string): number | undefined {
  const [lineNumber] = /^ ?\d\d? ?:(?!\d)/.exec(rest) ?? []; // As in "Goods 2:".
  if (lineNumber) return lineNumber.length;
  const [toColon, between = ''] = /^((?:[^:\d]|\d(?=\p{L}))*):/u.exec(rest) ?? [];
  const words = withoutHints(between).replace(/[\s.]+$/, '');
  const endsInLabel = phrasesIn(words).at(-1)?.end === words.length;
  const isOwn = !endsInLabel || /^\s*\//.test(words) || soundsPrinted(words);
  return isOwn ? toColon?.length : undefined;
}

/** How much of `rest` is hints in brackets and the same label in other languages. */
function lengthOfTranslations(rest: string, { meaning }: Phrase): number {
  let length = 0;
  for (;;) {
    length += /^(?:[\s/,.–—=#-]|\([^)]*(?:\)|$))*/.exec(rest.slice(length))?.[0].length ?? 0;
    const next = leadingPhrase(rest.slice(length));
    const follows = next?.use === 'anywhere' || /[/–—-]\s*$/.test(rest.slice(0, length));
    if (next?.meaning !== meaning || !follows) return length;
    length += next.end;
  }
}

/** With no colon between them, whether a phrase labels the value instead of beginning it. */
function introduces(phrase: Phrase, gap: string, value: string, isNumbered: boolean): boolean {
  if (isNumbered && isTopic(phrase.meaning)) return true;
  // "Transportes Gómez" is not a misread "Transporteur".
  if (phrase.isOneWord && phrase.slips > 0) return false;
  const isCode = /^(?:\S{1,3} ){0,2}\S*\d/.test(value) && phrase.meaning !== 'address';
  if (isCode || /^\s+[–—=-]\s|^\.{2}/.test(gap)) return true;
  // "Destino Madrid" is a label and its value; "Destino Fresco S.L." and "Mercancía general" are not.
  const isEverydayWord = phrase.isOneWord && /^(load|unload|description)$/.test(phrase.meaning);
  const runsOn = isEverydayWord && (LEGAL_FORM.test(value) || /^\p{Ll}/u.test(value));
  return phrase.use === 'anywhere' && !runsOn;
}

/** How much of what follows a phrase still belongs to its label; undefined if it is no label. */
export function tailLength(rest: string, phrase: Phrase, isNumbered: boolean): number | undefined {
  const toColon = lengthToColon(rest);
  if (toColon !== undefined || phrase.use === 'withColon') return toColon;

  const length = lengthOfTranslations(rest, phrase);
  const [gap, value] = [rest.slice(0, length), rest.slice(length)];
  const next = leadingPhrase(value);
  const isNextColumn =
    isColumn(phrase.meaning) && isColumn(next?.meaning) && next?.use !== 'withColon';
  if (isNextColumn && !gap.includes('/')) return length;
  const isUnknownLanguage = phrase.use === 'anywhere' && /\/\s*$/.test(gap);
  if (!/\d\d|\b\d/.test(value) && (isUnknownLanguage || soundsPrinted(value))) return rest.length;
  return introduces(phrase, gap, value, isNumbered) ? length : undefined;
}

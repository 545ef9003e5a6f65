import { leadingPhrase, phrasesIn, soundsPrinted, type Phrase } from './phrases';
import { isColumn, isPart, isTopic, type Part, type Topic } from './vocabulary';

/** "Remitente" has a topic, "CIF" a part, and "CIF del remitente" both. */
export interface Label {
  /** As printed, with its box number, translations and colon. */
  text: string;
  topic?: Topic;
  part?: Part;
}

const LONGEST_LABEL = 200;
/** A box's number, or what text recognition made of it. */
const BOX_NUMBER = /^\W{0,3}(?:(?:box|casilla|case) )?(?:\d{1,2}(?!\d)[\s.):\]–—-]*|\S{1,2}\s+)/i;
/** Reads like a numbered label, but the box for packages is number 7 or 11. */
const COUNT_OF_PACKAGES = /^(?!(?:7|11) \p{Lu}\p{L}+$)\d+ \p{L}+$/u;
const HINT = /\([^)]*(?:\)|$)/g;
const HAS_PARTS: Topic[] = ['shipper', 'supplier', 'consignee', 'customer', 'load', 'unload'];
/** A later word that says which one is meant, as in "Matrícula del remolque". */
const NARROWED: Partial<Record<string, Partial<Record<string, Topic>>>> = {
  plate: { trailer: 'trailer' },
  date: { load: 'loadDate', unload: 'other' },
  description: { weight: 'weight' },
  reference: { plate: 'plate', trailer: 'trailer', otherColumn: 'other', aside: 'other' },
};

function interpret(text: string, { meaning }: Phrase): Label {
  const meanings = phrasesIn(text.replace(HINT, '')).map((phrase) => phrase.meaning);
  const owner = HAS_PARTS.find(
    (topic) => topic === (isPart(meaning) ? meanings.find(isTopic) : meaning),
  );
  const parts = [...new Set(meanings.filter(isPart))];
  if (owner) return { text, topic: owner, part: parts.length === 1 ? parts[0] : undefined };
  if (isPart(meaning)) return { text, part: meaning };
  const narrowed = meanings.map((later) => NARROWED[meaning]?.[later]).find(Boolean);
  return { text, topic: narrowed ?? (isTopic(meaning) ? meaning : 'other') };
}

/** How much of `rest` is hints in brackets and the same label in other languages. */
function translationsLength(rest: string, { meaning }: Phrase): number {
  let length = 0;
  for (;;) {
    length += /^(?:[\s/,.–—=#-]|\([^)]*\))*/.exec(rest.slice(length))?.[0].length ?? 0;
    const next = leadingPhrase(rest.slice(length));
    const follows = next?.use === 'anywhere' || /[/–—-]\s*$/.test(rest.slice(0, length));
    if (next?.meaning !== meaning || !follows) return length;
    length += next.end;
  }
}

/** How much of what follows a phrase still belongs to its label; undefined if it is no label. */
function tailLength(rest: string, phrase: Phrase, isNumbered: boolean): number | undefined {
  const [toColon, between = ''] = /^((?:[^:\d]|\d(?=\p{L})|m3)*):/u.exec(rest) ?? [];
  if (toColon) {
    const words = between.replace(HINT, '').replace(/[\s.]+$/, '');
    const isAnothersColon = phrasesIn(words).at(-1)?.end === words.length && !/^\s*\//.test(words);
    if (!isAnothersColon || soundsPrinted(words)) return toColon.length;
  }
  if (phrase.use === 'withColon') return undefined;

  const length = translationsLength(rest, phrase);
  const value = rest.slice(length);
  const next = leadingPhrase(value);
  if (isColumn(phrase.meaning) && isColumn(next?.meaning) && next?.use !== 'withColon')
    return length;
  const isTranslated =
    /^\s*[/(]/.test(rest) && !/\d\d/.test(rest) && !/\)\s*$/.test(rest.slice(0, length));
  if (soundsPrinted(value) && !/\d\d|\b\d/.test(value)) return rest.length;
  if (
    phrase.use === 'anywhere' &&
    isTranslated &&
    /^\(|\/\s*$/.test(value[0] === '(' ? value : rest.slice(0, length))
  )
    return rest.length;

  const isClear = phrase.slips === 0 || phrase.end > 8;
  const startsWithCode = /^(?:\S{1,3} ){0,2}\S*\d/.test(value) && phrase.meaning !== 'address';
  const isLabel =
    phrase.use === 'anywhere' || startsWithCode || (isNumbered && isTopic(phrase.meaning));
  return isClear && (isLabel || /^\s+[–—=-]\s|^\.{2}/.test(rest)) ? length : undefined;
}

function labelFrom(start: number, text: string): Label | undefined {
  const phrase = leadingPhrase(text.slice(start));
  if (!phrase) return undefined;
  const end = start + phrase.end;
  const rest = text.slice(end, LONGEST_LABEL);
  const isCount = phrase.meaning === 'packages' && COUNT_OF_PACKAGES.test(text.slice(0, end));
  if (isCount && !/^\s*(:|\/\D*$)/.test(rest)) return undefined;
  const tail = tailLength(rest, phrase, /\d/.test(text.slice(0, start)));
  return tail === undefined ? undefined : interpret(text.slice(0, end + tail), phrase);
}

/** The label of the vocabulary with which the text begins. */
export function knownLabel(text: string): Label | undefined {
  const boxNumber = BOX_NUMBER.exec(text)?.[0];
  return labelFrom(0, text) ?? (boxNumber ? labelFrom(boxNumber.length, text) : undefined);
}

/** A few words and a colon, such as "Temperatura:", are a label whatever they say. */
export function unknownLabel(text: string): Label | undefined {
  const [label] = /^(?:\d{1,2}\W{1,2})?(?:[\p{L}.'/]{1,20} ?){1,3}:/u.exec(text.slice(0, 40)) ?? [];
  return label ? { text: label, topic: 'other' } : undefined;
}

/** Where a further label starts inside a value, as "Peso:" does in "26 Peso: 900 kg". */
export function nextLabelAt(value: string): number | undefined {
  const text = value.slice(0, 2 * LONGEST_LABEL);
  if (!/:|\b\d{1,2}\W? \p{Lu}/u.test(text)) return undefined;
  for (const { start, use } of phrasesIn(text)) {
    const label = labelFrom(0, text.slice(start));
    if (!label) continue;
    const boxNumber = /(?:^| )\d{1,2}[.)]? $/.exec(text.slice(0, start));
    const hasColon = label.text.endsWith(':');
    if (boxNumber && use === 'anywhere' && (!hasColon || /[.)]/.test(boxNumber[0]))) {
      return boxNumber.index;
    }
    if (hasColon && soundsPrinted(label.text) && !isUnitBeforeLabel(label.text, use)) return start;
  }
  return undefined;
}

const isUnitBeforeLabel = (label: string, use: Phrase['use']) =>
  use !== 'anywhere' && /^\p{Ll}.* \p{Lu}|^kgs?\W+\w/u.test(label.replace(/^KG/i, 'kg'));

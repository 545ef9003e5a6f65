import { tailLength, withoutHints } from './labelExtent';
import { iteratePhrases, leadingPhrase, phrasesIn, soundsPrinted, type Phrase } from './phrases';
import { isPart, isTopic, type Part, type Topic } from './vocabulary';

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
/** "26 bultos" reads like a numbered label, but the box for packages is number 7 or 11. */
const COUNT_OF_PACKAGES = /^(?!(?:7|11) \p{Lu}\p{L}+$)\d+ \p{L}+$/u;
/** In "900 kg Matrícula:" the unit belongs to the value before it. */
const UNIT_THEN_LABEL = /^\p{Ll}.* \p{Lu}|^K[Gg][Ss]?\W+\w/u;
const HAS_PARTS: Topic[] = ['shipper', 'supplier', 'consignee', 'customer', 'load', 'unload'];
/** A later word that says which one is meant, as in "Matrícula del remolque". */
const NARROWED: Partial<Record<string, Partial<Record<string, Topic>>>> = {
  plate: { trailer: 'trailer' },
  date: { load: 'loadDate', unload: 'other' },
  description: { weight: 'weight' },
  load: { weight: 'weight' },
  reference: { plate: 'plate', trailer: 'trailer', otherColumn: 'other', aside: 'other' },
};

function interpret(text: string, { meaning }: Phrase): Label {
  const meanings = phrasesIn(withoutHints(text)).map((phrase) => phrase.meaning);
  const narrowed = meanings.map((later) => NARROWED[meaning]?.[later]).find(Boolean);
  const topic = narrowed ?? [meaning, ...meanings].find(isTopic);
  if (topic && HAS_PARTS.includes(topic)) {
    const [part, ...otherParts] = new Set(meanings.filter(isPart));
    return { text, topic, part: otherParts.length === 0 ? part : undefined };
  }
  // The carrier's "NIF del transportista" must not pass for that of the party above it.
  return isPart(meaning) && topic !== 'other' ? { text, part: meaning } : { text, topic };
}

/** "De:" and "À:" are linking words anywhere else, so the vocabulary cannot hold them. */
function matchDirectionLabel(text: string): Label | undefined {
  const [label, from] = /^(?:(de)|[aà]) ?:/i.exec(text) ?? [];
  return label ? { text: label, topic: from ? 'from' : 'to' } : undefined;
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

/** Where a further label starts inside a value, as "Peso:" does in "26 Peso: 900 kg". */
export function nextLabelAt(value: string): number | undefined {
  const text = value.slice(0, 2 * LONGEST_LABEL);
  if (!/:|\b\d{1,2}\W? \p{Lu}/u.test(text)) return undefined;
  for (const { start, use } of iteratePhrases(text)) {
    const label = labelFrom(0, text.slice(start))?.text;
    if (!label) continue;
    const boxNumber = /(?:^| )\d{1,2}([.)])? $/.exec(text.slice(0, start));
    const hasColon = label.endsWith(':');
    if (boxNumber && use === 'anywhere' && (!hasColon || boxNumber[1])) return boxNumber.index;
    if (hasColon && soundsPrinted(label) && !UNIT_THEN_LABEL.test(label)) return start;
  }
  return undefined;
}

/** A few words and a colon, such as "Temperatura:", are a label whatever they say. */
function unknownLabel(text: string): Label | undefined {
  const [label] = /^(?:\d{1,2}\W{1,2})?[\p{L}.'/]+(?: [\p{L}.'/]+){0,3} ?:/u.exec(text) ?? [];
  if (!label) return undefined;
  const isNameThenPart = knownLabel(label.slice(nextLabelAt(label) ?? label.length))?.part;
  return isNameThenPart ? undefined : { text: label, topic: 'other' };
}

export const leadingLabel = (text: string): Label | undefined =>
  matchDirectionLabel(text) ?? knownLabel(text) ?? unknownLabel(text.slice(0, LONGEST_LABEL));

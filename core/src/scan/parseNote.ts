import { distance } from 'fastest-levenshtein';
import type { Address } from '../consignment/places';
import type { Party } from '../consignment/terms';
import { fold } from '../typed/fold';
import { boxesAbout, boxesOf, type Box } from './layout/boxes';
import type { TextLine } from './layout/page';
import type { Topic } from './layout/vocabulary';
import { NOTHING_READ, type Recognition } from './recognition';
import { readDate } from './values/date';
import { readGoods } from './values/goods';
import { relabelGoodsBoxes } from './values/goodsBoxes';
import { readParty, readPlace } from './values/party';
import { readPlates } from './values/plates';
import { doubtful, type Reading, type Readings } from './values/reading';
import { readReference } from './values/reference';

/** Spaces excluded. About three times the text of a CMR form printed in four languages. */
export const MAX_PAGE_CHARACTERS = 15_000;

export const fitsOnAPage = (lines: TextLine[]): boolean =>
  lines.flatMap(({ words }) => words).reduce((sum, { text }) => sum + text.length, 0) <=
  MAX_PAGE_CHARACTERS;

/** A place is often its party's own address, so the two readings check and complete each other. */
function compare(party: Readings<Address>, place: Readings<Address>): void {
  for (const field of ['address', 'postcode', 'town'] as const) {
    const [ofParty, ofPlace] = [party[field]?.value, place[field]?.value];
    if (!ofParty || !ofPlace) continue;
    const slips = distance(fold(ofParty), fold(ofPlace));
    if (slips === 0 && field === 'town') {
      place.country ??= party.country;
      party.country ??= place.country;
    } else if (slips > 0 && slips <= Math.ceil(ofParty.length / 8)) {
      party[field] = doubtful(ofParty);
      place[field] = doubtful(ofPlace);
    }
  }
}

/** Written in a place's box to mean the party's own address. */
const SAME_AS_PARTY = /^(idem|ditto|el mismo|la misma|le meme|same)\b/;

/** One end of the trip. `either` is a label such as "From", which may name its party or its place. */
function readEnd(
  boxes: Box[],
  partyTopics: Topic[],
  placeTopic: Topic,
  either: Topic,
): [Readings<Party>, Readings<Address>] {
  const namesParty = boxesAbout(boxes, ...partyTopics).length > 0;
  const party = readParty(boxes, ...(namesParty ? partyTopics : [either]));
  const place = readPlace(boxes, placeTopic, ...(namesParty ? [either] : []));
  if (SAME_AS_PARTY.test(fold(place.town?.value ?? ''))) {
    const { address, postcode, town, country } = party;
    return [party, { address, postcode, town, country }];
  }
  compare(party, place);
  return [party, place];
}

/** Reads a CMR form or a plain "label: value" note, in Spanish, English or French. */
export function parseNote(lines: TextLine[]): Recognition {
  if (!fitsOnAPage(lines)) return NOTHING_READ;
  const boxes = relabelGoodsBoxes(boxesOf(lines));
  const [shipper, load] = readEnd(boxes, ['shipper', 'supplier'], 'load', 'from');
  const [consignee, unload] = readEnd(boxes, ['consignee', 'customer'], 'unload', 'to');

  const confidence: Recognition['confidence'] = {};
  function valuesOf<Fields>(prefix: string, readings: Readings<Fields>): Partial<Fields> {
    const values: Partial<Fields> = {};
    for (const field in readings) {
      const reading: Reading<Fields[typeof field]> | undefined = readings[field];
      if (!reading) continue;
      values[field] = reading.value;
      confidence[prefix + field] = reading.confidence;
    }
    return values;
  }

  const fields = {
    ...valuesOf('', { reference: readReference(boxes), date: readDate(boxes) }),
    shipper: valuesOf('shipper.', shipper),
    consignee: valuesOf('consignee.', consignee),
    load: valuesOf('load.', load),
    unload: valuesOf('unload.', unload),
    goods: readGoods(boxes).map((line, index) => valuesOf(`goods.${index}.`, line)),
    ...valuesOf('', readPlates(boxes)),
  };
  return { fields, confidence };
}

import { boxesAbout, textsOf, type Box } from '../layout/boxes';
import { isColumn } from '../layout/vocabulary';
import { withoutDates } from './date';
import { readProse } from './goodsText';

/** These labels name the loading place on some notes and the goods on others. */
const AMBIGUOUS_LABEL = /^\W*(?:carga|load|chargement)\W*$/i;

function isAmbiguousBoxGoods(box: Box, boxes: Box[]): boolean {
  if (!AMBIGUOUS_LABEL.test(box.label)) return false;
  const { description, packages, grossKg } = readProse(withoutDates(textsOf([box])[0] ?? ''));
  if (packages || grossKg) return true;
  const hasLoadPlace = boxesAbout(boxes, 'load').some(({ label }) => !AMBIGUOUS_LABEL.test(label));
  return description !== undefined && hasLoadPlace && boxesAbout(boxes, 'description').length === 0;
}

function hasPackagesAndWeight(text: string): boolean {
  const { packages, grossKg } = readProse(text);
  return packages !== undefined && grossKg !== undefined;
}

/** Moves goods that stand under another topic's label into boxes of topic `description`. */
export const relabelGoodsBoxes = (boxes: Box[]): Box[] =>
  boxes.flatMap((box): Box[] => {
    const { topic } = box;
    if (!topic || topic === 'other' || topic === 'total' || isColumn(topic)) return [box];
    if (isAmbiguousBoxGoods(box, boxes)) return [{ ...box, topic: 'description' }];
    const goodsEntries = box.entries.filter(({ text }) => hasPackagesAndWeight(text));
    if (goodsEntries.length === 0) return [box];
    return [
      { ...box, entries: box.entries.filter((entry) => !goodsEntries.includes(entry)) },
      { ...box, topic: 'description', entries: goodsEntries },
    ];
  });

import { LIMITS } from '../../limits';
import { boxesAbout, type Box } from '../layout/boxes';
import { isColumn } from '../layout/vocabulary';
import { isPackaging, readPackages, readProse, readWeight, type GoodsReadings } from './goodsText';
import { doubtful, likely, wording } from './reading';

const FIELDS = ['description', 'packages', 'packaging', 'grossKg'] as const;
const fieldsOf = (goods: GoodsReadings) => FIELDS.filter((field) => goods[field]);

const merge = (first: GoodsReadings, second: GoodsReadings): GoodsReadings => ({
  description: first.description ?? second.description,
  packages: first.packages ?? second.packages,
  packaging: first.packaging ?? second.packaging,
  grossKg: first.grossKg ?? second.grossKg,
});

function readEntry(text: string, { topic, label }: Box): GoodsReadings {
  if (isPackaging(text) && topic !== 'description') return { packaging: likely(text) };
  const prose = readProse(text);
  // A line that says it all is goods under whichever column, or none, it falls.
  if (topic === 'description' || fieldsOf(prose).length === FIELDS.length) return prose;
  if (topic === 'weight') return readWeight(text, label);
  if (topic === 'packages') return readPackages(text, label);
  if (topic !== 'packaging') return {};
  return prose.packages
    ? prose
    : /^\d+$/.test(text)
      ? { packages: doubtful(Number(text.slice(0, 6))) }
      : { packaging: wording(text, false) };
}

/** What each row of the page says about goods. A column of its own outranks a mention in prose. */
function goodsByRow(boxes: Box[]): GoodsReadings[] {
  const rows = new Map<number, GoodsReadings>();
  for (const box of boxes.filter(({ topic }) => !topic || isColumn(topic))) {
    for (const { text, row } of box.entries.filter(({ part }) => !part)) {
      const [known, read] = [rows.get(row) ?? {}, readEntry(text, box)];
      const outranks =
        (box.topic === 'weight' || box.topic === 'packages') &&
        box.entries.find((entry) => entry.row === row)?.text === text;
      rows.set(row, outranks ? merge(read, known) : merge(known, read));
    }
  }
  for (const { row } of boxesAbout(boxes, 'total')) rows.delete(row);
  return [...rows]
    .sort(([a], [b]) => a - b)
    .map(([, goods]) => goods)
    .filter((goods) => fieldsOf(goods).length > 0);
}

/** A table has a line of goods on each row; a plain note spreads one over several. */
export function readGoods(boxes: Box[]): GoodsReadings[] {
  const lines: GoodsReadings[] = [];
  for (const row of goodsByRow(boxes)) {
    const last = lines.at(-1);
    const fields = fieldsOf(row);
    if (
      last?.description &&
      row.description &&
      fields.length === 1 &&
      fieldsOf(last).length === 1
    ) {
      last.description = doubtful(`${last.description.value} ${row.description.value}`);
    } else if (last && fields.every((field) => !last[field])) {
      lines.splice(-1, 1, merge(last, row));
    } else lines.push(row);
  }
  const goods = joinLeftovers(lines).slice(0, LIMITS.goodsLines);
  return hasTare(boxes) ? goods.map(markWeightDoubtful) : goods;
}

/** On a weighbridge ticket, which states a tare, the gross weight includes the vehicle. */
const hasTare = (boxes: Box[]) =>
  boxesAbout(boxes, 'otherColumn').some(
    ({ label, entries }) => /\btar[ae]\b/i.test(label) && entries.length > 0,
  );

const markWeightDoubtful = (line: GoodsReadings): GoodsReadings => ({
  ...line,
  grossKg: line.grossKg && doubtful(line.grossKg.value),
});

/** A description with no figures continues the line above; figures with none are its totals. */
function joinLeftovers(lines: GoodsReadings[]): GoodsReadings[] {
  const joined: GoodsReadings[] = [];
  for (const line of lines) {
    const last = joined.at(-1);
    if (!last || (line.description && fieldsOf(line).length > 1)) joined.push(line);
    else if (line.description && last.description) {
      last.description = doubtful(`${last.description.value} ${line.description.value}`);
    } else if (line.packaging && line.grossKg) joined.push(line);
    else if (joined.length === 1) joined[0] = merge(last, line);
  }
  return joined;
}

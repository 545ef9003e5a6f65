import { rowsOf, type TextLine } from './page';
import { piecesOf, type Piece } from './pieces';
import { entriesOf, type Entry } from './entries';
import { isColumn, type Topic } from './vocabulary';

/** A label with what is written beside or under it. */
export interface Box {
  /** Absent for text that stands under no label. */
  topic?: Topic;
  label: string;
  row: number;
  entries: Entry[];
}

interface Placed extends Piece {
  row: number;
  /** The piece that opens its box; absent when it opens one itself. */
  head?: Placed;
}

// Distances are in heights of the text.
const LABEL_REACH = { down: 6, across: 14 };
const VALUE_REACH = { down: 3, across: 8 };
const INDENT = 4;
const ROWS_SEARCHED = 8;
const ONE_LINE_TOPICS: (Topic | undefined)[] = ['reference', 'order', 'date', 'loadDate'];

const headOf = (piece: Placed) => piece.head ?? piece;
const isBareLabel = (piece: Piece) => piece.label !== undefined && piece.value === '';
const areAligned = (a: Piece, b: Piece) =>
  Math.abs(a.left - b.left) <= INDENT * Math.max(a.height, b.height);

/** How much of a piece lies under another. A bare label also covers the blank to its right. */
function overlap(piece: Piece, over: Piece, next?: Piece): number {
  const shared = (right: number) => Math.min(piece.right, right) - Math.max(piece.left, over.left);
  if (shared(over.right) > 0 || !isBareLabel(over)) return shared(over.right);
  const reach = over.left + LABEL_REACH.across * piece.height;
  return shared(Math.min(reach, (next?.left ?? Infinity) - 2 * piece.height)) / 100;
}

function pieceAbove(piece: Placed, rows: Placed[][]): Placed | undefined {
  for (const row of rows.slice(Math.max(0, piece.row - ROWS_SEARCHED), piece.row).reverse()) {
    const overlaps = row.map((over, index) => overlap(piece, over, row[index + 1]));
    const widest = Math.max(...overlaps);
    const over =
      widest > 0
        ? row[overlaps.indexOf(widest)]
        : row.find((other) => isBareLabel(other) && areAligned(other, piece));
    if (!over) continue;
    const topic = headOf(over).label?.topic;
    if (ONE_LINE_TOPICS.includes(topic) && /\d/.test(over.value)) return undefined;
    const { down } =
      isBareLabel(over) || piece.label || isColumn(topic) ? LABEL_REACH : VALUE_REACH;
    return piece.middle - over.middle <= down * Math.max(piece.height, over.height)
      ? over
      : undefined;
  }
  return undefined;
}

/** A form's label has its content below, so what stands far to its right is another column. */
function readsDownwards(label: Placed, rows: Placed[][]): boolean {
  const below = rows
    .slice(label.row + 1, label.row + 4)
    .flat()
    .find((piece) => areAligned(piece, label));
  return (
    below !== undefined &&
    !label.text.endsWith(':') &&
    (!below.label || below.label.topic === label.label?.topic) &&
    !label.label?.part
  );
}

/** The head of the box that a value continues: that of the piece above it or to its left. */
function findHead(piece: Placed, left: Placed | undefined, rows: Placed[][]): Placed | undefined {
  const over = pieceAbove(piece, rows);
  const above = over && headOf(over);
  if (!left) return above;

  const beside = headOf(left);
  const gap = (piece.left - left.right) / piece.height;
  const isOwnColumn =
    above?.label &&
    (!beside.label ||
      (above.left > beside.left && (above.row === beside.row || !areAligned(above, beside))));
  if (isBareLabel(left)) {
    if (isOwnColumn && areAligned(above, piece) && above.label?.topic !== 'reference') return above;
    return gap < INDENT || !readsDownwards(left, rows) ? beside : isOwnColumn ? above : undefined;
  }
  if (isOwnColumn || (above && !above.label)) return above;
  return gap < VALUE_REACH.across || piece.label ? beside : undefined;
}

/** Gives each value of the page to its label, by position. Boxes come in reading order. */
export function boxesOf(lines: TextLine[]): Box[] {
  const rows = rowsOf(lines).map((cells, row) =>
    piecesOf(cells).map((piece): Placed => ({ ...piece, row })),
  );
  const members = new Map<Placed, Placed[]>();
  for (const row of rows) {
    for (const [index, piece] of row.entries()) {
      if (!piece.label?.topic) piece.head = findHead(piece, row[index - 1], rows);
      if (piece.head) members.get(piece.head)?.push(piece);
      else members.set(piece, [piece]);
    }
  }
  return [...members].map(([{ label, row }, pieces]) => ({
    topic: label?.topic,
    label: label?.text ?? '',
    row,
    entries: entriesOf(pieces),
  }));
}

/** The boxes of these topics, in the order that the topics are given. */
export const boxesAbout = (boxes: Box[], ...topics: Topic[]): Box[] =>
  topics.flatMap((topic) => boxes.filter((box) => box.topic === topic));

export const textsOf = (boxes: Box[]): string[] =>
  boxes.flatMap(({ entries }) => entries.map(({ text }) => text));

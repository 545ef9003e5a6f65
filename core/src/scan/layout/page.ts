export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A line as text recognition found it. */
export interface TextLine {
  words: { text: string; frame: Frame }[];
  /** How far it is turned clockwise from the horizontal, in radians. */
  angle: number;
}

/** A run of words with no wide gap, on the straightened page. */
export interface Cell {
  text: string;
  left: number;
  right: number;
  middle: number;
  height: number;
}

const COLUMN_GAP_IN_LETTERS = 1.95;
const RULING = /^(?:[|¦[\]_=~*#•\u2500-\u259f]+|[-—–+.:·…_=]{3,})$/;

export const median = (values: number[]): number =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

export const letterWidth = ({ left, right, text }: Cell): number =>
  (right - left) / Math.max(text.length, 1);

function straighten({ text, frame }: TextLine['words'][number], angle: number): Cell {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [x, y] = [frame.left + frame.width / 2, frame.top + frame.height / 2];
  const isSideways = Math.abs(sin) > Math.abs(cos);
  const [along, across] = isSideways ? [frame.height, frame.width] : [frame.width, frame.height];
  // An upright frame around slanted text is taller than the text.
  const slant = along * Math.min(Math.abs(sin), Math.abs(cos));
  const centre = x * cos + y * sin;
  return {
    text: text.normalize(),
    left: centre - along / 2,
    right: centre + along / 2,
    middle: y * cos - x * sin,
    height: Math.max(across - slant, across / 2),
  };
}

function splitAtGaps(words: Cell[]): Cell[] {
  const widestSpace = COLUMN_GAP_IN_LETTERS * median(words.map(letterWidth));
  const cells: Cell[] = [];
  for (const word of words) {
    const last = cells.at(-1);
    if (last && word.left - last.right < widestSpace) {
      last.text += ` ${word.text}`;
      last.right = word.right;
      if (word.text.length > 2 && word.height > last.height) {
        last.height = word.height;
        last.middle = word.middle;
      }
    } else cells.push(word);
  }
  return cells;
}

/** The page's cells in rows, top to bottom and left to right, however the paper was held. */
export function rowsOf(lines: TextLine[]): Cell[][] {
  const angle = median(lines.flatMap((line) => line.words.map(() => line.angle)));
  const cells = lines.flatMap(({ words }) =>
    splitAtGaps(
      words.filter(({ text }) => !RULING.test(text)).map((word) => straighten(word, angle)),
    ),
  );
  const rows: [Cell, ...Cell[]][] = [];
  for (const cell of cells.sort((a, b) => a.middle - b.middle)) {
    const row = rows.at(-1);
    if (row && cell.middle - row[0].middle < 0.3 * (cell.height + row[0].height)) row.push(cell);
    else rows.push([cell]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

import { knownLabel, leadingLabel, nextLabelAt, type Label } from './labels';
import { letterWidth, type Cell } from './page';
import { leadingPhrase } from './phrases';
import { isColumn, isTopic } from './vocabulary';

/** A label, a value, or a label with its value. */
export interface Piece extends Cell {
  label?: Label;
  value: string;
}

function piecesOfCell(cell: Cell): Piece[] {
  const pieces: Piece[] = [];
  const xAt = (offset: number) => cell.left + offset * letterWidth(cell);
  for (let start = 0; start < cell.text.length;) {
    const rest = cell.text.slice(start);
    const label = leadingLabel(rest);
    const valueStart = label?.text.length ?? 0;
    const end = valueStart + (nextLabelAt(rest.slice(valueStart)) ?? rest.length);
    const text = end > 0 ? rest.slice(0, end) : rest;
    const value = text.slice(valueStart).trim();
    pieces.push({ ...cell, text, label, value, left: xAt(start), right: xAt(start + text.length) });
    start += text.length;
  }
  return pieces;
}

/** Joins a label to the number and the colon that stand apart from it. */
function joinStrays(row: Cell[]): Cell[] {
  const joined: Cell[] = [];
  for (const cell of row) {
    const [before, last] = [joined.at(-2), joined.at(-1)];
    if (last && (cell.text.startsWith(':') || isBoxNumber(before, last, cell))) {
      joined.splice(-1, 1, { ...cell, left: last.left, text: `${last.text} ${cell.text}` });
    } else joined.push(cell);
  }
  return joined;
}

function isBoxNumber(before: Cell | undefined, cell: Cell, after: Cell): boolean {
  if (!/^\W?\d{1,2}\W?$/.test(cell.text) || /^\d/.test(after.text)) return false;
  if (!knownLabel(`${cell.text} ${after.text}`)) return false;
  if (!before) return true;
  const isCount = /^\D+$|:$/.test(before.text) && knownLabel(before.text)?.topic === 'packages';
  return !isCount && after.left - cell.right <= cell.left - before.right;
}

function isTableHead(row: Piece[]): boolean {
  if (row.some(({ text, value }) => text.includes(':') || /^\d[\d.,\s]*(kg)?$/i.test(value)))
    return false;
  const isLabelValuePairs =
    row.length % 2 === 0 && row.every(({ label }, index) => !label === (index % 2 === 1));
  const columns = row.filter(
    ({ label, text }) => isColumn(label?.topic) || /^(kgs?|kilos)\b/i.test(text),
  );
  return columns.length > 1 && !isLabelValuePairs;
}

/** Over a table, every cell is a label, even "Palés" or a word that we do not know. */
function asColumnHead(piece: Piece): Piece {
  const meaning = piece.label?.topic ?? leadingPhrase(piece.text)?.meaning ?? '';
  const topic = isTopic(meaning) && isColumn(meaning) ? meaning : 'otherColumn';
  const isOwnBox =
    piece.label?.topic && !isColumn(meaning) && !/^(reference|order|other)$/.test(meaning);
  return isOwnBox ? piece : { ...piece, label: { text: piece.text, topic }, value: '' };
}

/** Tells the labels of a row from its values. */
export function piecesOf(row: Cell[]): Piece[] {
  const pieces = joinStrays(row).flatMap(piecesOfCell);
  return isTableHead(pieces) ? pieces.map(asColumnHead) : pieces;
}

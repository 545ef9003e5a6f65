import { letterWidth } from './page';
import { soundsPrinted } from './phrases';
import type { Piece } from './pieces';
import type { Part } from './vocabulary';

/** Something that was filled in. */
export interface Entry {
  text: string;
  row: number;
  part?: Part;
}

const LONGEST_VALUE = 300;
const SMALL_PRINT_RATIO = 0.8;
const WIDEST_SPACE_IN_LETTERS = 3;
/** "(name, address, country)", in whatever language. */
const FORM_HINT = /\([^\d,()]+,\s*\p{Ll}[^\d,()]+,[^\d,()]+\)/u;

const tidy = (text: string) =>
  text.replace(/\p{C}/gu, '').replace(/^[^\p{L}\p{N}("]+|[^\p{L}\p{N}).%">]+$/gu, '');

function isFormText({ value }: Piece): boolean {
  return (
    FORM_HINT.test(value) ||
    (!/\d/.test(value) && /[\s,/]\S+[\s,/]|[/(]/.test(value) && soundsPrinted(value))
  );
}

/** The lines of a label that were too small to be read come out as noise above the value. */
function withoutSmallPrint<Value extends Piece>(values: Value[]): Value[] {
  const lower = values.slice(Math.floor(values.length / 2));
  const isSmall = (value: Value) =>
    lower.every(
      (other) =>
        value.height < SMALL_PRINT_RATIO * other.height &&
        letterWidth(value) < SMALL_PRINT_RATIO * letterWidth(other),
    );
  return values.slice(values.findIndex((value) => value.label || !isSmall(value)));
}

/** What was filled into a box, without what the form itself prints. */
export function entriesOf(pieces: (Piece & { row: number })[]): Entry[] {
  const labelled = pieces.map((piece, index) => {
    const before = pieces[index - 1];
    const isItsLabel =
      before?.value === '' && (before.row === piece.row || before.text.endsWith(':'));
    return { ...piece, part: (piece.label ?? (isItsLabel ? before.label : undefined))?.part };
  });
  const values = withoutSmallPrint(
    labelled.filter(
      (piece) =>
        piece.value.length <= LONGEST_VALUE &&
        tidy(piece.value) &&
        (piece.label || !isFormText(piece)),
    ),
  );

  const entries: Entry[] = [];
  for (const [index, piece] of values.entries()) {
    const [before, last] = [values[index - 1], entries.at(-1)];
    const continues =
      before?.row === piece.row &&
      !piece.label &&
      piece.left - before.right < WIDEST_SPACE_IN_LETTERS * letterWidth(piece);
    if (last && continues && last.text.length < LONGEST_VALUE) last.text += ` ${piece.value}`;
    else entries.push({ text: piece.value, row: piece.row, part: piece.part });
  }
  return entries.map((entry) => ({ ...entry, text: tidy(entry.text) }));
}

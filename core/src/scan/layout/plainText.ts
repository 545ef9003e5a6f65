import type { TextLine } from './page';

// In widths of a letter.
const LETTER_HEIGHT = 2;
const LINE_PITCH = 2.5;
const COLUMN_STOP = 120;

/** Lays typed text out as on paper. Tabs and bars start a column, aligned or not. */
export function linesOfText(text: string): TextLine[] {
  return text.split(/\r\n|[\n\r\f]/).map((line, row) => {
    const words: TextLine['words'] = [];
    const columns = line.replace(/^\t+/, '    ').split(/\t+|[|│║]/);
    for (const [column, content] of columns.entries()) {
      for (const { 0: word, index } of content.matchAll(/\S+/g)) {
        const left = column * COLUMN_STOP + index;
        const frame = { left, top: row * LINE_PITCH, width: word.length, height: LETTER_HEIGHT };
        words.push({ text: word, frame });
      }
    }
    return { words, angle: 0 };
  });
}

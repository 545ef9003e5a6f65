import { boxesAbout, textsOf, type Box } from '../layout/boxes';
import { withoutDates } from './date';
import { likelyIf, type Reading } from './reading';

const NUMBER_SIGN = /\bN(?:\.?[º°*?]|[or]\b|2(?= ))\.?/gi;
const CODE = /^[A-Z\d][A-Z\d/.-]{2,29}$/i;
/** Letters that pass for figures, next to figures. */
const LOOK_ALIKE = /\d[OIlSB]|[OIl]\d|[a-z]/;

/** The number that the paper bears. */
export function readReference(boxes: Box[]): Reading | undefined {
  for (const text of textsOf(boxesAbout(boxes, 'reference', 'order'))) {
    const words = withoutDates(text)
      .replace(NUMBER_SIGN, ' ')
      .split(/[\s,:#]+/)
      .filter(Boolean);
    const codes = words.filter((word) => /\d/.test(word));
    const code = codes.find((word) => CODE.test(word));
    const citesLaw = /\b(ley|orden|decreto|conven\w+)\b/i.test(text);
    if (code && !citesLaw) {
      return likelyIf(
        codes.length === 1 && words.length < 4 && !LOOK_ALIKE.test(code),
        code.replace(/\.$/, ''),
      );
    }
  }
  return undefined;
}

import { parseDate } from '../../typed/date';
import { boxesAbout, textsOf, type Box } from '../layout/boxes';
import { likelyIf, mendFigures, type Reading } from './reading';

const WRITTEN_DATE = new RegExp(
  [
    String.raw`\d{4}[/.-]\d\d?[/.-]\d\d?`,
    String.raw`\d\d? ?[/.-] ?\d\d? ?[/.-] ?(?:\d{4}|\d\d)`,
    String.raw`\d\d?(?:er|st|nd|rd|th)?[ /.-](?:de |of )?\p{L}{3,10}[ /.,-]{1,2}(?:del? )?(?:\d{4}|\d\d)`,
    String.raw`\p{L}{3,9}\.? \d\d?(?:st|nd|rd|th)?,? \d{4}`,
  ]
    .map((form) => String.raw`\b${form}(?!\d)`)
    .join('|'),
  'giu',
);

/** A street such as "Avenida 9 de Octubre 27" or "rue du 8 Mai 1945" is not a date of transport. */
function transportDate(written: string): string | undefined {
  const date =
    /\p{L},? \d\d$/u.test(written) && / de |\p{L}{4}/iu.test(written) ? null : parseDate(written);
  return date?.startsWith('20') ? date : undefined;
}

export const withoutDates = (text: string): string =>
  text
    .replace(WRITTEN_DATE, (written) => (transportDate(written) ? '\n' : written))
    .replace(/(?:\b(?:a|el|le|on|fecha|date) )?\n|\b\d\d?[:h]\d\d\b(?: ?h\b)?/gi, ',');

const datesIn = (boxes: Box[]) =>
  textsOf(boxes)
    .flatMap((text) => mendFigures(text).match(WRITTEN_DATE) ?? [])
    .flatMap((written) => transportDate(written) ?? []);

/** The day of loading, or else the note's own date. */
export function readDate(boxes: Box[]): Reading | undefined {
  const sources = [
    datesIn(boxesAbout(boxes, 'loadDate', 'load')),
    datesIn(boxesAbout(boxes, 'date')),
    datesIn(boxesAbout(boxes, 'issue', 'reference')),
  ];
  const labelled = sources.find((dates) => dates.length > 0);
  const [date] =
    labelled ?? datesIn(boxes.filter(({ topic }) => topic !== 'other' && topic !== 'unload'));
  return date ? likelyIf(new Set(labelled).size === 1, date) : undefined;
}

import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { TextLine } from './layout/page';
import { linesOfText } from './layout/plainText';
import { PARTS, TOPICS } from './layout/vocabulary';
import { MAX_PAGE_CHARACTERS, parseNote } from './parseNote';
import { isBlank } from './recognition';

// A stall, such as catastrophic backtracking in a pattern, fails by the test's timeout.
const RUN_OPTIONS = { seed: 20_270_108, numRuns: 300 };

const LABELS = Object.values({ ...TOPICS, ...PARTS })
  .flatMap((wording) => Object.values(wording))
  .flatMap((phrases) => phrases.split(/,\s*/));
const VALUES = ['Acme S.L.', 'B12345674', '46600', '22.400 kg', '26 palés', '7/1/27', '4821 MKD'];
const SEPARATORS = [': ', ':\n', '\n', ' ', '     ', '\t', ', ', ' / ', '(', ')', '-', '.', '|'];

const tokenArbitrary = fc.oneof(
  fc.constantFrom(...LABELS),
  fc.constantFrom(...VALUES),
  fc.nat().map(String),
  fc.string({ unit: 'binary' }),
);
const noteTextArbitrary = fc
  .array(fc.tuple(tokenArbitrary, fc.constantFrom(...SEPARATORS)), { maxLength: 40, size: 'max' })
  .map((pairs) => pairs.flat().join(''));

const coordinateArbitrary = fc.oneof(fc.nat(500), fc.double());
const frameArbitrary = fc.record({
  left: coordinateArbitrary,
  top: coordinateArbitrary,
  width: coordinateArbitrary,
  height: coordinateArbitrary,
});
const linesArbitrary = fc.array(
  fc.record({
    angle: fc.double(),
    words: fc.array(fc.record({ text: tokenArbitrary, frame: frameArbitrary })),
  }),
);

const listLeafPaths = (value: unknown, path: string[] = []): string[] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => listLeafPaths(child, [...path, key]))
    : [path.join('.')];

function expectConfidenceForEveryField(lines: TextLine[]) {
  const { fields, confidence } = parseNote(lines);
  expect(Object.keys(confidence).sort()).toEqual(listLeafPaths(fields).sort());
}

it('parses any text', () => {
  fc.assert(
    fc.property(noteTextArbitrary.map(linesOfText), expectConfidenceForEveryField),
    RUN_OPTIONS,
  );
});

it('parses words with any frames and angles', () => {
  fc.assert(fc.property(linesArbitrary, expectConfidenceForEveryField), RUN_OPTIONS);
});

it.each(['1', '1.', ' ,', '(', 'a', 'en ', 'Peso: ', 'CIF:', 'Remitente / ', 'Origen\t', 'x\n'])(
  'parses %j repeated up to the page limit',
  (fragment) => {
    const text = 'Mercancía: '.padEnd(MAX_PAGE_CHARACTERS, fragment);
    expectConfidenceForEveryField(linesOfText(text));
  },
);

it('reads nothing from more characters than fit on a page', () => {
  const text = `Remitente: Acme\n${'a '.repeat(MAX_PAGE_CHARACTERS)}`;
  expect(isBlank(parseNote(linesOfText(text)))).toBe(true);
});

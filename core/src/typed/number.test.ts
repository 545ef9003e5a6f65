import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseCents, parseDecimal } from './number';

describe('a typed amount', () => {
  test.each([
    ['85,40', 8540],
    ['85.40', 8540],
    ['1.250,50 €', 125050],
    ['€1,250.50', 125050],
    ['1 250,5 EUR', 125050],
    [' 85 ', 8500],
    ['85,', 8500],
    [',5', 50],
    ['19.99', 1999],
    ['-3', -300],
  ])('%s is %i cents', (typed, cents) => expect(parseCents(typed)).toBe(cents));

  test.each(['1.250', '1,250', '85,400 €'])('%s is asked about, never guessed', (typed) =>
    expect(parseCents(typed)).toBe('ambiguous'),
  );

  test.each(['', '€', ',', '8 5', '1,2,3', '12.34,5', '1e3', '0x10', '0,125', '85,4011', '$5'])(
    '"%s" is no amount',
    (typed) => expect(parseCents(typed)).toBe('invalid'),
  );

  test('is read back from the way that each locale prints it', () => {
    const formats = ['es-ES', 'en-GB', 'fr-FR', 'de-DE'].map(
      (locale) => new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }),
    );
    fc.assert(
      fc.property(fc.nat(999_999_999), fc.constantFrom(...formats), (cents, { format }) => {
        expect(parseCents(format(cents / 100))).toBe(cents);
      }),
      { seed: 7 },
    );
  });
});

test("the writer's usual mark settles only what is ambiguous", () => {
  expect(parseDecimal('22.400', ',')).toBe(22400);
  expect(parseDecimal('22.400', '.')).toBe(22.4);
  expect(parseDecimal('22.4', ',')).toBe(22.4);
  expect(parseDecimal('-0.434', ',')).toBe(-0.434);
  expect(parseDecimal('1.250.000')).toBe(1_250_000);
});

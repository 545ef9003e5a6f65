import { expect, test } from 'vitest';
import { formatDay, formatEuros, formatMoment, formatWeight, maskIdDocument } from './format';

test.each([
  [formatWeight(22400), '22 400 kg'],
  [formatWeight(999), '999 kg'],
  [formatWeight(1234567.125), '1 234 567,125 kg'],
  [formatWeight(0.1 + 0.2), '0,3 kg'],
  [formatWeight(1e-7), '0 kg'],
  [formatEuros(125050), '1 250,50 €'],
  [formatEuros(0), '0,00 €'],
])('a figure reads the same to a Spanish and an English reader: %s', (printed, expected) => {
  expect(printed).toBe(expected.replaceAll(' ', '\u00A0'));
});

test.each([
  ['2027-01-07T23:59:59.999+01:00', '07/01/2027 23:59 UTC+01:00'],
  ['2027-01-08T00:05:00Z', '08/01/2027 00:05 UTC+00:00'],
  ['2027-01-08T00:05:00-01:00', '08/01/2027 00:05 UTC-01:00'],
])('%s is printed as its own clock showed it', (instant, expected) => {
  expect(formatMoment(instant)).toBe(expected);
});

test('a calendar date is printed day first', () => {
  expect(formatDay('2027-01-07')).toBe('07/01/2027');
});

test.each([
  ['12345678Z', '***4567**'],
  ['AB123', '*B1**'],
  ['77', '**'],
])('the ID %s is masked as %s', (idDocument, masked) => {
  expect(maskIdDocument(idDocument)).toBe(masked);
});

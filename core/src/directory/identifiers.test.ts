import { expect, test } from 'vitest';
import { isSpanishPlate, taxIdKey } from './identifiers';

test.each(['4821 MKD', '4821-mkd', 'R 5678 BCD', 'V-1234-GH'])('%s is a Spanish plate', (plate) => {
  expect(isSpanishPlate(plate)).toBe(true);
});

test.each(['4821 MKA', '482 MKD', 'AB-123-CD'])('%s is not a Spanish plate', (plate) => {
  expect(isSpanishPlate(plate)).toBe(false);
});

test('a tax id is the same however it is punctuated', () => {
  expect(taxIdKey('es b-12.345.674')).toBe('B12345674');
});

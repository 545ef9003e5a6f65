import { expect, test } from 'vitest';
import { parseDate } from './date';

test.each([
  '2027-02-01',
  '01/02/2027',
  '1-2-27',
  '01.02.2027',
  '1 de febrero de 2027',
  '01-FEB-27',
  '1st of February 2027',
  'Feb. 1, 2027',
  '1er février 2027',
])('%s is the first of February', (typed) => expect(parseDate(typed)).toBe('2027-02-01'));

test.each(['', '31/02/2027', '02/13/2027', '1/2', '1/2/202', '1 palé 2027', '1/2/0027'])(
  '"%s" is no date',
  (typed) => expect(parseDate(typed)).toBeNull(),
);

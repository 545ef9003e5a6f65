import { expect, it } from 'vitest';
import { LANGUAGES } from '../language';
import { blankExpenseForm, expenseFormOf, expenseFormSchema } from './expenseForm';

const TODAY = '2027-01-08';
const schema = expenseFormSchema(TODAY, {
  amount: (problem) => `amount ${problem}`,
  litres: (problem) => `litres ${problem}`,
  futureDate: 'future date',
  noReceipt: 'no receipt',
});

const parseForm = (overrides: object) =>
  schema.safeParse({
    ...blankExpenseForm(TODAY),
    amount: '10',
    receiptFileIds: ['a'.repeat(64)],
    ...overrides,
  });

it.each([
  ['85,40', 8540],
  ['85.40', 8540],
  ['1.250,50 €', 125_050],
  ['0,01', 1],
  ['5000', 500_000],
])('reads the amount %s as %i cents', (amount, expected) => {
  expect(parseForm({ amount }).data?.amountCents).toBe(expected);
});

it.each([
  ['', null],
  ['1', 1],
  ['412,5', 412.5],
  ['1500', 1500],
])('reads the litres %j as %s', (litres, expected) => {
  expect(parseForm({ litres }).data?.litres).toBe(expected);
});

it.each([
  [{ amount: '' }, 'amount outOfRange'],
  [{ amount: '0' }, 'amount outOfRange'],
  [{ amount: '-5' }, 'amount outOfRange'],
  [{ amount: '5000,01' }, 'amount outOfRange'],
  [{ amount: '1.250' }, 'amount ambiguous'],
  [{ amount: 'ten' }, 'amount invalid'],
  [{ litres: '0,5' }, 'litres outOfRange'],
  [{ litres: '1501' }, 'litres outOfRange'],
  [{ date: '2027-01-09' }, 'future date'],
  [{ receiptFileIds: [] }, 'no receipt'],
])('refuses %j with "%s"', (overrides, expected) => {
  expect(parseForm(overrides).error?.issues.map(({ message }) => message)).toEqual([expected]);
});

it('ignores litres typed before the type changed from fuel', () => {
  expect(parseForm({ type: 'toll', litres: '9999' }).data?.litres).toBeNull();
});

it.each(LANGUAGES)('leaves an expense unchanged when opened and saved in %s', (language) => {
  const details = parseForm({ amount: '1250,5', litres: '412,1250' }).data!;
  expect(schema.parse(expenseFormOf({ ...details, id: '' }, language))).toEqual(details);
});

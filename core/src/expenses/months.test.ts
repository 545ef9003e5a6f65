import { expect, it } from 'vitest';
import type { ExpenseEntry } from './expense';
import { expensesByMonth } from './months';

it('totals each month of each year separately', () => {
  const expenses = [
    { date: '2027-01-31', amountCents: 8540 },
    { date: '2027-01-01', amountCents: 1250 },
    { date: '2026-12-31', amountCents: 10 },
    { date: '2026-01-15', amountCents: 20 },
  ] as ExpenseEntry[];

  expect(expensesByMonth(expenses)).toMatchObject([
    { month: '2027-01', totalCents: 9790 },
    { month: '2026-12', totalCents: 10 },
    { month: '2026-01', totalCents: 20 },
  ]);
});

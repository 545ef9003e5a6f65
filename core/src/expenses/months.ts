import type { ExpenseEntry } from './expense';

/** Expenses by the month of their date (`YYYY-MM`), in the order that they are given. */
export function expensesByMonth<Entry extends ExpenseEntry>(expenses: Entry[]) {
  const months = new Map<string, { month: string; totalCents: number; expenses: Entry[] }>();
  for (const expense of expenses) {
    const month = expense.date.slice(0, 'YYYY-MM'.length);
    const group = months.get(month) ?? { month, totalCents: 0, expenses: [] };
    group.totalCents += expense.amountCents;
    group.expenses.push(expense);
    months.set(month, group);
  }
  return [...months.values()];
}

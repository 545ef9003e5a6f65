import type { Expense, ExpenseEntry } from '@arriero/core/expenses/expense';
import type { Sql, Transaction } from './database';

export interface StoredExpense extends ExpenseEntry, Pick<Expense, 'status'> {
  /** False once the office has it, also while a later edit is pending. */
  deletable: boolean;
}

interface Row {
  entry: string;
  on_server: number;
  pending: number;
}

const SELECT_EXPENSES =
  'SELECT entry, on_server, id IN (SELECT record_id FROM outbox) AS pending FROM expense';

const toExpense = (row: Row): StoredExpense => ({
  ...JSON.parse(row.entry),
  status: row.pending ? 'pending' : 'synced',
  deletable: !row.on_server,
});

/** Latest first. */
export async function listExpenses(sql: Sql): Promise<StoredExpense[]> {
  return (await sql.query<Row>(`${SELECT_EXPENSES} ORDER BY date DESC, rowid DESC`)).map(toExpense);
}

export async function findExpense(sql: Sql, id: string): Promise<StoredExpense | undefined> {
  const [row] = await sql.query<Row>(`${SELECT_EXPENSES} WHERE id = ?`, id);
  return row && toExpense(row);
}

export async function saveExpense(tx: Transaction, entry: ExpenseEntry): Promise<void> {
  await tx.query(
    `INSERT INTO expense (id, date, on_server, entry) VALUES (?, ?, 0, ?)
     ON CONFLICT (id) DO UPDATE SET date = excluded.date, entry = excluded.entry`,
    entry.id,
    entry.date,
    JSON.stringify(entry),
  );
  tx.touched.topics.add('expenses');
}

export async function markExpenseOnServer(tx: Transaction, id: string): Promise<void> {
  await tx.query('UPDATE expense SET on_server = 1 WHERE id = ?', id);
  tx.touched.topics.add('expenses');
}

export async function removeExpense(tx: Transaction, id: string): Promise<void> {
  await tx.query('DELETE FROM expense WHERE id = ?', id);
  tx.touched.topics.add('expenses');
}

import type { ExpenseDetails } from '@arriero/core/expenses/expenseForm';
import { isOpen, listCurrentViews, listHistory, listViews } from '@/services/database/consignments';
import { listExpenses } from '@/services/database/expenses';
import { createUserThunk } from './thunk';

const RECENT_CONSIGNMENT_LIMIT = 20;

/** The argument is the revision of the expenses: a new one makes `useLoaded` read again. */
export const loadExpenses = createUserThunk('expenses/load', (_: number, { services }) =>
  services.database.read(listExpenses),
);

/** Open and recently ended consignments, plus `linkedId` however old it is. */
export const loadLinkableConsignments = createUserThunk(
  'expenses/loadLinkableConsignments',
  (linkedId: string | null, { services }) =>
    services.database.read(async (sql) => {
      const views = [
        ...(await listCurrentViews(sql)).filter(isOpen),
        ...(await listHistory(sql, { text: '', offset: 0, limit: RECENT_CONSIGNMENT_LIMIT })),
      ];
      if (linkedId && !views.some(({ shown }) => shown.id === linkedId)) {
        views.push(...(await listViews(sql, [linkedId])));
      }
      return views.map(({ shown }) => shown);
    }),
);

/** Creates an expense when `id` is absent. */
export const saveExpense = createUserThunk(
  'expenses/save',
  ({ id, ...details }: ExpenseDetails & { id?: string }, { services, runtime }) =>
    services.work.saveExpense({ ...details, id: id ?? runtime.newId() }),
);

export const deleteExpense = createUserThunk('expenses/delete', (id: string, { services }) =>
  services.work.deleteExpense(id),
);

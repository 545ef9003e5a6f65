import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';
import { ExpenseEditor } from './ExpenseEditor';
import { ExpensesFallback } from './ExpensesFallback';
import { useExpenses } from './useExpenses';

function SavedExpenseForm({ expenseId }: { expenseId: string }) {
  const { t } = useTranslation();
  const { value: expenses, failure, retry } = useExpenses();
  const title = t('expenses.editTitle');

  return expenses ? (
    <ExpenseEditor title={title} expense={expenses.find(({ id }) => id === expenseId)} />
  ) : (
    <Screen header={<Header title={title} />}>
      <ExpensesFallback failure={failure} onRetry={retry} />
    </Screen>
  );
}

export function ExpenseForm({ route }: ScreenProps<'ExpenseForm'>) {
  const { t } = useTranslation();
  const expenseId = route.params?.expenseId;
  return expenseId ? (
    <SavedExpenseForm expenseId={expenseId} />
  ) : (
    <ExpenseEditor title={t('expenses.newTitle')} />
  );
}

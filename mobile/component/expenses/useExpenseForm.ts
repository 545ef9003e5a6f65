import { useTranslation } from 'react-i18next';
import { EXPENSE_LIMITS, type ExpenseEntry } from '@arriero/core/expenses/expense';
import {
  blankExpenseForm,
  expenseFormOf,
  expenseFormSchema,
} from '@arriero/core/expenses/expenseForm';
import { useLanguage } from '@/i18n/i18n';
import { useFormat } from '@/i18n/useFormat';
import { useSchemaForm } from '@/utils/useSchemaForm';

/** The form for `expense`, or a blank one dated `today`. */
export function useExpenseForm(expense: ExpenseEntry | undefined, today: string) {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const limits = {
    maxAmount: format.money(EXPENSE_LIMITS.maxCents),
    minLitres: format.number(EXPENSE_LIMITS.minLitres),
    maxLitres: format.number(EXPENSE_LIMITS.maxLitres),
  };
  const schema = expenseFormSchema(today, {
    amount: (problem) => t(`expenses.amountErrors.${problem}`, limits),
    litres: (problem) => t(`expenses.litresErrors.${problem}`, limits),
    futureDate: t('expenses.futureDate'),
    noReceipt: t('expenses.noReceipt'),
  });
  return useSchemaForm(
    schema,
    expense ? expenseFormOf(expense, language) : blankExpenseForm(today),
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Banner } from '@/component/common/Banner';
import { Button } from '@/component/common/Button';
import { DateField } from '@/component/common/DateField';
import { DiscardGuard } from '@/component/common/DiscardGuard';
import { FormField } from '@/component/common/FormField';
import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';
import { useRecordStep } from '@/component/consignments/useRecordStep';
import { PhotoField } from '@/component/photos/PhotoField';
import type { StoredExpense } from '@/services/database/expenses';
import { deleteExpense, saveExpense } from '@/store/expenseThunks';
import { useAppDispatch } from '@/store/hooks';
import { useToday } from '@/utils/useNow';
import { ConsignmentField } from './ConsignmentField';
import { DeleteExpenseButton } from './DeleteExpenseButton';
import { ExpenseTypeField } from './ExpenseTypeField';
import { useExpenseForm } from './useExpenseForm';

export function ExpenseEditor({ title, expense }: { title: string; expense?: StoredExpense }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ExpenseForm'>['navigation']>();
  const dispatch = useAppDispatch();
  const recordStep = useRecordStep();
  const today = useToday();
  const form = useExpenseForm(expense, today);
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const [isFinished, setFinished] = useState(false);

  // The keyboard would cover the error of a missing receipt.
  const submitForm = form.handleSubmit(
    async (details) =>
      setFinished(await recordStep(dispatch(saveExpense({ ...details, id: expense?.id })))),
    () => Keyboard.dismiss(),
  );
  const removeExpense = async (id: string) =>
    setFinished(await recordStep(dispatch(deleteExpense(id))));

  // Navigates after the render that disables DiscardGuard.
  useEffect(() => {
    if (isFinished) navigation.popTo('Home', { screen: 'Expenses' });
  }, [isFinished, navigation]);

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button variant="primary" icon="check" label={t('expenses.save')} onPress={submitForm} />
      }
    >
      <Controller
        control={control}
        name="type"
        render={({ field }) => <ExpenseTypeField value={field.value} onChange={field.onChange} />}
      />
      <FormField control={control} name="amount" label={t('expenses.amount')} inputMode="decimal" />
      {type === 'fuel' && (
        <FormField
          control={control}
          name="litres"
          label={t('expenses.litres')}
          inputMode="decimal"
        />
      )}
      <PhotoField form={form} name="receiptFileIds" label={t('expenses.receipt')} limit={1} />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label={t('expenses.date')}
            value={field.value}
            latest={today}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="consignmentId"
        render={({ field }) => (
          <ConsignmentField value={field.value ?? null} onChange={field.onChange} />
        )}
      />
      {expense?.deletable && <DeleteExpenseButton onConfirm={() => removeExpense(expense.id)} />}
      {expense && !expense.deletable && <Banner icon="lock" message={t('expenses.notDeletable')} />}
      <DiscardGuard isDirty={form.formState.isDirty && !isFinished} />
    </Screen>
  );
}

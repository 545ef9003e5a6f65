import { z } from 'zod';
import type { Language } from '../language';
import { parseCents, parseDecimal, writeDecimal } from '../typed/number';
import { numberField, type NumberWording } from '../typed/numberField';
import { expenseSchema, type ExpenseEntry } from './expense';

interface Wording {
  amount: NumberWording;
  litres: NumberWording;
  futureDate: string;
  noReceipt: string;
}

export type ExpenseDetails = Omit<ExpenseEntry, 'id'>;

/** Turns what the driver typed into an expense. `today` is the date on the driver's phone. */
export function expenseFormSchema(today: string, wording: Wording) {
  const { type, amountCents, litres, date, consignmentId, receiptFileId } = expenseSchema.shape;
  const common = z.object({
    amount: numberField(parseCents, amountCents, wording.amount),
    date: date.refine((day) => day <= today, wording.futureDate),
    consignmentId,
    receiptFileIds: z.array(receiptFileId).length(1, wording.noReceipt),
  });
  return z
    .discriminatedUnion('type', [
      common.extend({
        type: type.extract(['fuel']),
        litres: numberField(parseDecimal, litres, wording.litres),
      }),
      // Litres typed before the type was changed are hidden, and so ignored.
      common.extend({ type: type.exclude(['fuel']), litres: z.string().transform(() => null) }),
    ])
    .transform(({ amount, receiptFileIds: [receipt = ''], ...rest }): ExpenseDetails => ({
      ...rest,
      amountCents: amount,
      currency: 'EUR',
      receiptFileId: receipt,
    }));
}

export type ExpenseFormValues = z.input<ReturnType<typeof expenseFormSchema>>;

export const blankExpenseForm = (today: string): ExpenseFormValues => ({
  type: 'fuel',
  amount: '',
  litres: '',
  date: today,
  consignmentId: null,
  receiptFileIds: [],
});

export const expenseFormOf = (expense: ExpenseEntry, language: Language): ExpenseFormValues => ({
  type: expense.type,
  amount: writeDecimal((expense.amountCents / 100).toFixed(2), language),
  litres: writeDecimal(expense.litres ?? '', language),
  date: expense.date,
  consignmentId: expense.consignmentId,
  receiptFileIds: [expense.receiptFileId],
});

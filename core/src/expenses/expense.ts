import { z } from 'zod';
import { calendarDate, digest, id, optional } from '../fields';

export const EXPENSE_LIMITS = { maxCents: 500_000, minLitres: 1, maxLitres: 1500 } as const;

export const expenseTypeSchema = z.enum(['fuel', 'toll', 'meal']);
export type ExpenseType = z.infer<typeof expenseTypeSchema>;

const expenseFields = {
  id,
  consignmentId: optional(id),
  type: expenseTypeSchema,
  amountCents: z.int().min(1).max(EXPENSE_LIMITS.maxCents),
  currency: z.literal('EUR').default('EUR'),
  litres: optional(z.number().min(EXPENSE_LIMITS.minLitres).max(EXPENSE_LIMITS.maxLitres)),
  date: calendarDate,
  receiptFileId: digest,
};

/** An expense as its driver writes it. */
export const expenseEntrySchema = z
  .object(expenseFields)
  .refine(({ type, litres }) => type === 'fuel' || litres === null, {
    path: ['litres'],
    message: 'Only fuel has litres',
  });
export type ExpenseEntry = z.infer<typeof expenseEntrySchema>;

export const expenseSchema = z.object({
  ...expenseFields,
  driverId: id,
  status: z.enum(['pending', 'synced']),
});
export type Expense = z.infer<typeof expenseSchema>;

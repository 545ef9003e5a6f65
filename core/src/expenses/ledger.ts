import { z } from 'zod';
import { calendarDate, id } from '../fields';
import { expenseSchema, expenseTypeSchema } from './expense';

export const expenseFilterSchema = z.object({
  month: z
    .string()
    .refine((month) => calendarDate.safeParse(`${month}-01`).success, 'Expected YYYY-MM')
    .optional(),
  driverId: id.optional(),
});
export type ExpenseFilter = z.infer<typeof expenseFilterSchema>;

const pageKey = z.tuple([calendarDate, id]);

/** `page` is the previous page's `nextPage`. */
export const ledgerQuerySchema = expenseFilterSchema.extend({
  page: z
    .string()
    .refine((page) => pageKey.safeParse(page.split('_')).success, 'Expected a nextPage')
    .optional(),
});

const ledgerEntrySchema = expenseSchema
  .omit({ status: true })
  .extend({ driverName: z.string(), consignmentNumber: z.string().nullable() });
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

/** Latest date first. */
export const ledgerReplySchema = z.object({
  expenses: z.array(ledgerEntrySchema),
  nextPage: z.string().nullable(),
});

const driverTotalsSchema = z.object({
  driverId: id,
  driverName: z.string(),
  cents: z.record(z.enum([...expenseTypeSchema.options, 'all']), z.int()),
});
export type DriverTotals = z.infer<typeof driverTotalsSchema>;

export const totalsReplySchema = z.object({ totals: z.array(driverTotalsSchema) });

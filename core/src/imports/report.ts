import { z } from 'zod';
import { goodsLineSchema } from '../consignment/goods';
import { officeTermsSchema } from '../consignment/officeRequests';
import { count, id } from '../fields';
import { errorReplySchema } from '../refusal';
import { faultSchema } from '../typed/faults';

/** Enough to show what is wrong with a file, and few enough to answer at once. */
export const PROBLEMS_NAMED = 200;

const importProblemSchema = z.object({
  /** As the spreadsheet numbers it; null when the problem is the whole file's. */
  row: count.nullable(),
  /** As the file titles it. */
  column: z.string().nullable(),
  cause: z.enum([
    ...faultSchema.options,
    'no_header',
    'no_rows',
    'several_sheets',
    'missing_column',
    'repeated_column',
    'broken_quotes',
    'extra_cells',
    'corrupted_value',
    'repeated_row',
    'differs_from_row',
    'too_many_goods',
    'unknown_client',
    'several_clients',
    'unknown_driver',
    'unknown_vehicle',
  ]),
  value: z.string().optional(),
  limit: z.number().optional(),
  otherRow: count.optional(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

/** One consignment as the file was understood. */
const importRowSchema = officeTermsSchema.extend({
  /** Its first row, when several rows hold its goods. */
  row: count,
  id,
  goodsLines: z.array(goodsLineSchema.omit({ id: true })),
  driver: z.object({ id, name: z.string() }).nullable(),
  alreadyImported: z.boolean(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export const importPreviewSchema = z.object({
  rows: z.array(importRowSchema),
  problems: z.array(importProblemSchema),
  ignoredColumns: z.array(z.string()),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

/** The 422 response: the standard error, plus the preview that lists the problems. */
export const importRejectionSchema = errorReplySchema.extend(importPreviewSchema.shape);

export const importResultSchema = z.object({ created: count, alreadyImported: count });
export type ImportResult = z.infer<typeof importResultSchema>;

/** Asks an import to answer with a line of JSON for each `ImportEvent`. */
export const PROGRESS_TYPE = 'application/x-ndjson';

/** Progress, any number of times, and then the result or the error. */
export const importEventSchema = z.union([
  z.object({ done: count, total: count }),
  importResultSchema,
  errorReplySchema,
]);
export type ImportEvent = z.infer<typeof importEventSchema>;

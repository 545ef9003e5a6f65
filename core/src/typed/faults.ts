import { z } from 'zod';

/** What can be wrong with one value that a person wrote, in a form or in a spreadsheet. */
export const faultSchema = z.enum([
  'required',
  'too_long',
  'too_short',
  'too_large',
  'too_small',
  'not_a_number',
  'not_whole',
  'ambiguous_number',
  'not_a_date',
  'before_loading',
  'not_an_email',
  'not_coordinates',
  'short_link',
  'no_pin',
  'invalid',
]);
export type Fault = z.infer<typeof faultSchema>;

/** Fails a zod transform or refinement in a way that `faultOf` can name. */
export function fail(context: z.RefinementCtx, fault: Fault, path: PropertyKey[] = []): never {
  context.addIssue({ code: 'custom', params: { fault }, path });
  return z.NEVER;
}

export function faultOf(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): {
  fault: Fault;
  limit?: number;
} {
  switch (issue.code) {
    case 'custom':
      return { fault: faultSchema.catch('invalid').parse(issue.params?.fault) };
    case 'invalid_type':
      return { fault: issue.expected === 'int' ? 'not_whole' : 'required' };
    case 'invalid_format':
      return { fault: issue.format === 'email' ? 'not_an_email' : 'invalid' };
    case 'too_big':
      return {
        fault: issue.origin === 'string' ? 'too_long' : 'too_large',
        limit: Number(issue.maximum),
      };
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin !== 'string') return { fault: 'too_small', limit };
      return limit === 1 ? { fault: 'required' } : { fault: 'too_short', limit };
    }
    default:
      return { fault: 'invalid' };
  }
}

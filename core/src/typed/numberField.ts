import { z } from 'zod';
import type { NumberProblem } from './number';

/** The words for each way in which a typed number can be wrong. */
export type NumberWording = (problem: NumberProblem | 'outOfRange') => string;

/** A form's text, read by `parse` and held to `rule`. A blank one reaches the rule as undefined. */
export const numberField = <Value>(
  parse: (text: string) => number | NumberProblem,
  rule: z.ZodType<Value>,
  word: NumberWording,
) =>
  z.string().transform((input, context) => {
    const typed = input.trim() === '' ? undefined : parse(input);
    const checked = rule.safeParse(typed);
    if (checked.success) return checked.data;
    context.issues.push({
      code: 'custom',
      input,
      message: word(typeof typed === 'string' ? typed : 'outOfRange'),
    });
    return z.NEVER;
  });

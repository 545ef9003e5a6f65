import { z } from 'zod';
import type { GoodsLine } from '../consignment/goods';
import { parseCoordinates } from '../directory/coordinates';
import { parseDate } from './date';
import { fail } from './faults';
import { parseCents, parseDecimal, type DecimalMark } from './number';

// Schemas from text as a person wrote it to a value, or to null when it is blank.
// Pipe one into the field's own schema, which holds its limits.

const LONGEST_LINK = 4000;

export const written = <Value>(read: (text: string, context: z.RefinementCtx) => Value) =>
  z
    .string()
    .trim()
    .max(LONGEST_LINK)
    .transform((text, context) => (text === '' ? null : read(text, context)));

const writtenWith = (parse: typeof parseDecimal) => (usualMark?: DecimalMark) =>
  written((text, context) => {
    const value = parse(text, usualMark);
    if (typeof value === 'number') return value;
    return fail(context, value === 'ambiguous' ? 'ambiguous_number' : 'not_a_number');
  });

export const writtenNumber = writtenWith(parseDecimal);
export const writtenCents = writtenWith(parseCents);

export const writtenDate = written(
  (text, context) => parseDate(text) ?? fail(context, 'not_a_date'),
);

export const writtenCoordinates = written((text, context) => {
  const coordinates = parseCoordinates(text);
  return typeof coordinates === 'string' ? fail(context, coordinates) : coordinates;
});

export function checkDeliveryDate(
  dates: { plannedDate: string; plannedDeliveryDate: string | null },
  context: z.RefinementCtx,
): void {
  if (dates.plannedDeliveryDate && dates.plannedDeliveryDate < dates.plannedDate) {
    fail(context, 'before_loading', ['plannedDeliveryDate']);
  }
}

/** Documents print the ADR details only for a goods line that has an `adrClass`. */
export function checkAdrClass(line: Omit<GoodsLine, 'id'>, context: z.RefinementCtx): void {
  const hasAdrDetails = line.unNumber || line.shippingName || line.packingGroup || line.tunnelCode;
  if (hasAdrDetails && !line.adrClass) fail(context, 'required', ['adrClass']);
}

import type { Remark, ReservationReason } from '@arriero/core/consignment/reservation';

/** The reasons that ask for the value found, with the keypad that it needs. */
export const FOUND_VALUES = {
  count_differs: { keyboardType: 'number-pad', unit: '' },
  weight_differs: { keyboardType: 'decimal-pad', unit: ' kg' },
  temperature: { keyboardType: 'numbers-and-punctuation', unit: ' °C' },
  trailer_differs: { keyboardType: 'default', unit: '' },
  seal: { keyboardType: 'default', unit: '' },
} as const;

export const asksForValue = (reason: ReservationReason): reason is keyof typeof FOUND_VALUES =>
  reason in FOUND_VALUES;

/** The field's label names the unit, so the note must too, unless the writer gave their own. */
export function withUnit(remark: Remark): Remark {
  const { reason, foundValue } = remark;
  if (!asksForValue(reason) || !foundValue || !/\d$/.test(foundValue)) return remark;
  return { ...remark, foundValue: foundValue + FOUND_VALUES[reason].unit };
}

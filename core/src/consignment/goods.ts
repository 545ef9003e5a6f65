import { z } from 'zod';
import { id, optional, optionalText, text } from '../fields';

// prettier-ignore
export const ADR_CLASSES = ['1', '2', '3', '4.1', '4.2', '4.3', '5.1', '5.2', '6.1', '6.2', '7', '8', '9'] as const;
export const PACKING_GROUPS = ['I', 'II', 'III'] as const;

export const goodsLineSchema = z.object({
  id,
  description: text(200),
  packages: z.int().min(0).max(999_999),
  packaging: text(40).default(''),
  grossKg: z.number().min(0).max(999_999),
  marks: optionalText(80),
  adrClass: optional(z.enum(ADR_CLASSES)),
  unNumber: optional(z.string().regex(/^\d{4}$/, 'Expected four digits')),
  shippingName: optionalText(200),
  packingGroup: optional(z.enum(PACKING_GROUPS)),
  tunnelCode: optionalText(10),
});
export type GoodsLine = z.infer<typeof goodsLineSchema>;

export function goodsTotals(lines: GoodsLine[]): { packages: number; grossKg: number } {
  // Summed in grams, so that 0.1 + 0.2 kg prints as 0.3.
  const grams = lines.reduce((sum, line) => sum + Math.round(line.grossKg * 1000), 0);
  return { packages: lines.reduce((sum, line) => sum + line.packages, 0), grossKg: grams / 1000 };
}

export const adrClassesOf = (lines: GoodsLine[]) =>
  ADR_CLASSES.filter((adrClass) => lines.some((line) => line.adrClass === adrClass));

/** The dangerous-goods entry in the order that ADR 5.4.1 fixes; null for ordinary goods. */
export function adrEntry(line: GoodsLine): string | null {
  if (!line.adrClass) return null;
  const name = (line.shippingName ?? line.description).toUpperCase();
  return [
    line.unNumber ? `UN ${line.unNumber} ${name}` : name,
    line.adrClass,
    line.packingGroup,
    line.tunnelCode && `(${line.tunnelCode.replace(/[()]/g, '')})`,
  ]
    .filter(Boolean)
    .join(', ');
}

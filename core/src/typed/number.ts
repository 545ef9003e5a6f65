import type { Language } from '../language';

export type DecimalMark = ',' | '.';

/** `ambiguous` is a number such as `1.250`, which is 1250 in Spain and 1.25 in Britain. */
export type NumberProblem = 'invalid' | 'ambiguous';

const NOTATION: Record<DecimalMark, RegExp> = {
  ',': /^(\d{0,15}|[1-9]\d{0,2}(?:[.\s']\d{3}){1,4})(?:,(\d{0,20}))?$/,
  '.': /^(\d{0,15}|[1-9]\d{0,2}(?:[,\s']\d{3}){1,4})(?:\.(\d{0,20}))?$/,
};

function readWith(mark: DecimalMark, unsigned: string): number | undefined {
  const [, whole = '', fraction = ''] = NOTATION[mark].exec(unsigned) ?? [];
  return whole || fraction ? Number(`${whole.replace(/\D/g, '')}.${fraction}`) : undefined;
}

/**
 * A number as people write it, with either decimal mark and with or without grouped thousands.
 * `usualMark`, where the writer's habit is known, settles only what would be ambiguous.
 */
export function parseDecimal(text: string, usualMark?: DecimalMark): number | NumberProblem {
  const written = text.trim();
  const unsigned = written.replace(/^[-−+]/, '');
  const sign = /^[-−]/.test(written) ? -1 : 1;
  const readings = { ',': readWith(',', unsigned), '.': readWith('.', unsigned) };
  const values = new Set(Object.values(readings).filter((value) => value !== undefined));
  if (values.size === 0) return 'invalid';
  const value = values.size === 1 ? [...values][0] : usualMark && readings[usualMark];
  return value === undefined ? 'ambiguous' : sign * value;
}

/** An amount of euros, with or without its symbol, in cents. A fraction of a cent is invalid. */
export function parseCents(text: string, usualMark?: DecimalMark): number | NumberProblem {
  const euros = parseDecimal(text.trim().replace(/^(€|eur)|(€|eur(os?)?)$/i, ''), usualMark);
  if (typeof euros === 'string') return euros;
  const cents = Math.round(euros * 100);
  return cents / 100 === euros ? cents : 'invalid';
}

/** A number as `parseDecimal` reads it back: three decimals gain a fourth, or they are ambiguous. */
export const writeDecimal = (value: number | string, language: Language): string =>
  String(value)
    .replace(/\.\d{3}$/, '$&0')
    .replace('.', language === 'es' ? ',' : '.');

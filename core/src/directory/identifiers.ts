/** A plate or tax id without the spaces, dots and hyphens that people put in it. */
export const compact = (identifier: string): string =>
  identifier.toUpperCase().replace(/[^\p{L}\d]/gu, '');

/** A Spanish VAT number is the tax id with `ES` before it. */
export const taxIdKey = (taxId: string): string => compact(taxId).replace(/^ES/, '');

/** Today's national series, with R for trailers and E for special vehicles; then the provincial. */
const SPANISH_PLATE = /^([RE]?\d{4}[BCDFGHJ-NPRSTV-Z]{3}|[A-Z]{1,2}(\d{4}[A-Z]{1,2}|\d{5}R))$/;

export const isSpanishPlate = (plate: string): boolean => SPANISH_PLATE.test(compact(plate));

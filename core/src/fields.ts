import { z } from 'zod';

// PostgreSQL stores neither NUL nor half a surrogate pair, and XML holds no control characters.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF\uFFFE\uFFFF]/u;

export const text = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), 'Contains a control or broken character');

export const requiredText = (maxLength: number) => text(maxLength).min(1);

/** Absent is always `null` once parsed, so that equal content has one canonical form. */
export const optional = <Schema extends z.ZodType>(schema: Schema) =>
  schema.nullable().default(null);

export const optionalText = (maxLength: number) =>
  optional(text(maxLength)).overwrite((value) => (value === '' ? null : value));

export const id = z.uuid().toLowerCase();

/** A SHA-256 in hex. A file's id is the digest of its bytes. */
export const digest = z.string().regex(/^[0-9a-f]{64}$/, 'Expected a SHA-256 in lower-case hex');

export const count = z.int().min(0).max(999_999_999);

const hasPlausibleYear = (value: string) => value >= '1900' && value < '3000';
const YEAR_RANGE = 'Expected a year from 1900 to 2999';

/** A day on the calendar, never shifted by a time zone. */
export const calendarDate = z.iso.date().refine(hasPlausibleYear, YEAR_RANGE);

/** A moment, written with the UTC offset of the place where it happened. */
export const instant = z.iso
  .datetime({ offset: true })
  .max(35)
  .regex(/(Z|[+-](0\d|1[0-4]):\d\d)$/, 'Expected an offset of at most 14 hours')
  .refine(hasPlausibleYear, YEAR_RANGE);

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** Parts that are not known yet, as on a scanned draft, are empty. */
export const addressFields = {
  address: text(200).default(''),
  postcode: text(12).default(''),
  town: text(80).default(''),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([A-Z]{2})?$/, 'Expected a two-letter country code')
    .default(''),
};

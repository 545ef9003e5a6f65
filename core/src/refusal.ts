import { z } from 'zod';

/** Every reason for which Arriero says no, with the HTTP status that carries it. */
export const REFUSAL_STATUS = {
  invalid: 400,
  wrong_credentials: 401,
  unauthenticated: 401,
  user_disabled: 403,
  forbidden: 403,
  not_found: 404,
  stale_version: 409,
  duplicate: 409,
  last_admin: 409,
  wrong_status: 409,
  already_signed: 409,
  too_large: 413,
  unsupported_type: 415,
  wrong_password: 422,
  incomplete: 422,
  limit_reached: 422,
  file_missing: 422,
  hash_mismatch: 422,
  live_signature_required: 422,
  throttled: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const requirementSchema = z.enum([
  'shipper',
  'consignee',
  'loadAddress',
  'unloadAddress',
  'goods',
  'shipperSignature',
  'driverSignature',
  'consigneeSignature',
  'reason',
]);
export type Requirement = z.infer<typeof requirementSchema>;

export const problemSchema = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  /** English, for developers. The apps word `code` and `missing` in the user's language. */
  message: z.string(),
  missing: z.array(requirementSchema).optional(),
  fields: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** The one shape of every error reply. */
export const errorReplySchema = z.object({ error: problemSchema });

export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: RefusalCode, message: string, detail: Omit<Problem, 'code' | 'message'> = {}) {
    super(message);
    this.name = 'Refusal';
    this.problem = { code, message, ...detail };
  }
}

export function refuseIfMissing(missing: Requirement[]): void {
  if (missing.length > 0) {
    throw new Refusal('incomplete', `Missing: ${missing.join(', ')}`, { missing });
  }
}

const FIELDS_NAMED = 20;

export function invalidInput(error: z.ZodError): Refusal {
  const fields = error.issues
    .slice(0, FIELDS_NAMED)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const summary = fields.map(({ path, message }) => (path ? `${path}: ${message}` : message));
  return new Refusal('invalid', summary.join('; '), { fields });
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw invalidInput(parsed.error);
  return parsed.data;
}

import { z } from 'zod';
import { addressFields, digest, id, requiredText } from '../fields';

export const roleSchema = z.enum(['driver', 'office', 'supervisor', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const PASSWORD_MIN_LENGTH = 10;
const typedPassword = z.string().min(1).max(200);
export const newPasswordSchema = typedPassword.min(PASSWORD_MIN_LENGTH);

const emailSchema = requiredText(254).toLowerCase().check(z.email());

export const userSchema = z.object({
  id,
  companyId: id,
  role: roleSchema,
  name: requiredText(120),
  email: emailSchema,
  savedSignatureFileId: digest.nullable(),
  disabled: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const companySchema = z.object({
  id,
  code: requiredText(32)
    .toUpperCase()
    .regex(/^[A-Z0-9-]+$/, 'Expected letters, digits and hyphens'),
  name: requiredText(120),
  taxId: requiredText(24),
  ...addressFields,
  timeZone: requiredText(64),
});
export type Company = z.infer<typeof companySchema>;

export const loginRequestSchema = z.object({
  companyCode: requiredText(32).toUpperCase(),
  email: requiredText(254).toLowerCase(),
  password: typedPassword,
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

/** The reply to both signing in and renewing. */
export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const refreshRequestSchema = z.object({ refreshToken: requiredText(200) });

export const passwordChangeSchema = z.object({
  currentPassword: typedPassword,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** What a phone must know to write a consignment note with no coverage. */
export const profileSchema = z.object({
  user: userSchema,
  company: companySchema,
  publicUrl: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;

import { z } from 'zod';
import { count } from '../fields';
import { companySchema, newPasswordSchema, sessionSchema, userSchema } from './account';

/** The panel's refresh token travels in a cookie that scripts cannot read. */
export const panelSessionSchema = sessionSchema.omit({ refreshToken: true });
export type PanelSession = z.infer<typeof panelSessionSchema>;

export const passwordResetSchema = z.object({ password: newPasswordSchema });

export const newUserSchema = userSchema
  .pick({ role: true, name: true, email: true })
  .extend(passwordResetSchema.shape);
export type NewUser = z.infer<typeof newUserSchema>;

export const userRecordSchema = userSchema.extend({ version: count });
export type UserRecord = z.infer<typeof userRecordSchema>;

/** Omitted fields keep their values. An outdated `version` is refused as `stale_version`. */
export const userEditSchema = userRecordSchema
  .pick({ role: true, name: true, email: true, disabled: true, version: true })
  .partial();
export type UserEdit = z.infer<typeof userEditSchema>;

export const usersReplySchema = z.object({ users: z.array(userRecordSchema) });

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** The code is fixed, since every user signs in with it. */
export const companyDetailsSchema = companySchema.omit({ id: true, code: true }).extend({
  timeZone: companySchema.shape.timeZone.refine(
    isTimeZone,
    'Expected a zone such as Europe/Madrid',
  ),
});

export const companyRecordSchema = companySchema.extend({ version: count });
export type CompanyRecord = z.infer<typeof companyRecordSchema>;

/** An outdated `version` is refused as `stale_version`. */
export const companyEditSchema = companyDetailsSchema.extend({ version: count });
export type CompanyEdit = z.infer<typeof companyEditSchema>;

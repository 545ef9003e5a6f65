import { z } from 'zod';
import { companySchema, newPasswordSchema, sessionSchema, userSchema } from './account';

/** The panel's refresh token travels in a cookie that scripts cannot read. */
export const panelSessionSchema = sessionSchema.omit({ refreshToken: true });
export type PanelSession = z.infer<typeof panelSessionSchema>;

export const passwordResetSchema = z.object({ password: newPasswordSchema });

export const newUserSchema = userSchema
  .pick({ role: true, name: true, email: true })
  .extend(passwordResetSchema.shape);
export type NewUser = z.infer<typeof newUserSchema>;

/** Whatever is left out stays as it is. */
export const userEditSchema = userSchema
  .pick({ role: true, name: true, email: true, disabled: true })
  .partial();
export type UserEdit = z.infer<typeof userEditSchema>;

export const usersReplySchema = z.object({ users: z.array(userSchema) });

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
export type CompanyDetails = z.infer<typeof companyDetailsSchema>;

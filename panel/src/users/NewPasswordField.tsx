import { PASSWORD_MIN_LENGTH } from '@arriero/core/accounts/account';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../api/records';
import { TextField } from '../forms/fields';

/** Unmasked, because the admin has to pass the password on to its user. */
export function NewPasswordField({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useTranslation();
  const company = useCompany().data;
  const lengthHint = t('fields.passwordHint', { limit: PASSWORD_MIN_LENGTH });
  const codeHint = company ? t('users.passOn', { code: company.code }) : '';
  return (
    <TextField
      name="password"
      label={t('fields.password')}
      hint={`${lengthHint} ${codeHint}`}
      autoFocus={autoFocus}
    />
  );
}

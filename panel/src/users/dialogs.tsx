import { roleSchema, type Role } from '@arriero/core/accounts/account';
import {
  newUserSchema,
  passwordResetSchema,
  userEditSchema,
  type UserRecord,
} from '@arriero/core/accounts/administration';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../api/session';
import { CheckField, SelectField, TextField } from '../forms/fields';
import { FormDialog } from '../forms/Form';
import { NewPasswordField } from './NewPasswordField';

function UserFields() {
  const { t } = useTranslation();
  const role: Role = useWatch({ name: 'role' });
  const options = roleSchema.options.map((value) => ({ value, label: t(`users.roles.${value}`) }));
  return (
    <>
      <TextField name="name" label={t('fields.name')} autoFocus />
      <TextField name="email" label={t('fields.email')} type="email" />
      <SelectField
        name="role"
        label={t('users.role')}
        hint={t(`users.roleHints.${role}`)}
        options={options}
      />
    </>
  );
}

export function NewUserDialog() {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={t('users.new')}
      parentPath="/users"
      schema={newUserSchema}
      values={{ name: '', email: '', role: 'driver', password: '' }}
      save={(body) => sendRequest('/admin/users', { body })}
      errorMessages={{ duplicate: t('users.duplicate') }}
    >
      <UserFields />
      <NewPasswordField />
    </FormDialog>
  );
}

export function EditUserDialog({ user }: { user: UserRecord }) {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={t('users.edit')}
      parentPath="/users"
      schema={userEditSchema}
      values={user}
      save={(body) => sendRequest(`/admin/users/${user.id}`, { method: 'PUT', body })}
      errorMessages={{ duplicate: t('users.duplicate') }}
    >
      <UserFields />
      <CheckField name="disabled" label={t('users.disabled')} hint={t('users.disabledHint')} />
    </FormDialog>
  );
}

export function ResetPasswordDialog({ user }: { user: UserRecord }) {
  const { t } = useTranslation();
  return (
    <FormDialog
      title={t('users.resetFor', { name: user.name })}
      parentPath="/users"
      schema={passwordResetSchema}
      values={{ password: '' }}
      save={(body) => sendRequest(`/admin/users/${user.id}/password`, { body })}
      submitLabel={t('users.reset')}
    >
      <p>{t('users.resetHint')}</p>
      <NewPasswordField autoFocus />
    </FormDialog>
  );
}

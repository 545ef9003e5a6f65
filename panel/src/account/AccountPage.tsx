import { PASSWORD_MIN_LENGTH, passwordChangeSchema } from '@arriero/core/accounts/account';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { sendRequest, useSession } from '../api/session';
import { DescriptionList } from '../common/DescriptionList';
import { Page, Section } from '../common/Page';
import { TextField } from '../forms/fields';
import { Form } from '../forms/Form';

// The only admin of a company has nobody to reset a mistyped password.
const passwordFormSchema = passwordChangeSchema
  .extend({ confirmation: z.string() })
  .refine(({ newPassword, confirmation }) => newPassword === confirmation, {
    path: ['confirmation'],
  });

export function AccountPage() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Page title={t('account.title')}>
      <div className="max-w-2xl space-y-5">
        <DescriptionList
          items={[
            [t('fields.name'), user?.name],
            [t('fields.email'), user?.email],
          ]}
        />
        <Section title={t('account.changePassword')}>
          <Form
            schema={passwordFormSchema}
            values={{ currentPassword: '', newPassword: '', confirmation: '' }}
            save={({ confirmation, ...body }) => sendRequest('/auth/password', { body })}
          >
            <TextField
              name="currentPassword"
              label={t('fields.currentPassword')}
              type="password"
              autoComplete="current-password"
            />
            <TextField
              name="newPassword"
              label={t('fields.newPassword')}
              hint={t('fields.passwordHint', { limit: PASSWORD_MIN_LENGTH })}
              type="password"
              autoComplete="new-password"
            />
            <TextField
              name="confirmation"
              label={t('account.confirmPassword')}
              errorMessage={t('account.passwordMismatch')}
              type="password"
              autoComplete="new-password"
            />
          </Form>
        </Section>
      </div>
    </Page>
  );
}

import { loginRequestSchema } from '@arriero/core/accounts/account';
import { useMutation } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../api/queries';
import { signIn } from '../api/session';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { LanguageSwitch } from '../common/LanguageSwitch';
import { ErrorNotice } from '../common/Notice';
import { TextField } from '../forms/fields';
import { useSchemaForm } from '../forms/useSchemaForm';

function SignInForm() {
  const { t } = useTranslation();
  const form = useSchemaForm(loginRequestSchema, { companyCode: '', email: '', password: '' });
  const { mutate, isPending, error } = useMutation({
    mutationFn: signIn,
    // Retries the queries that failed while the session was expired.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
  return (
    <FormProvider {...form}>
      <form
        noValidate
        className="grid gap-4 pb-6"
        onSubmit={form.handleSubmit((login) => mutate(login))}
      >
        <TextField name="companyCode" label={t('company.code')} autoComplete="on" autoFocus />
        <TextField name="email" label={t('fields.email')} type="email" autoComplete="username" />
        <TextField
          name="password"
          label={t('fields.password')}
          type="password"
          autoComplete="current-password"
        />
        <ErrorNotice error={error} />
        <Button type="submit" variant="primary" isPending={isPending}>
          {t('account.signIn')}
        </Button>
      </form>
    </FormProvider>
  );
}

export function SignInPage() {
  const { t } = useTranslation();
  return (
    <div className="grid min-h-screen grid-rows-[auto_1fr] md:grid-cols-[2fr_3fr] md:grid-rows-1">
      <title>{`${t('account.signIn')} · Arriero`}</title>
      <header className="flex flex-col items-center justify-center gap-2 bg-brand p-10 text-center">
        <p className="text-5xl font-extrabold tracking-tight">Arriero</p>
        <p className="text-lg font-bold">{t('account.tagline')}</p>
      </header>
      <main className="m-auto w-full max-w-sm p-6">
        <h1 className="mb-5 text-2xl font-bold">{t('account.signIn')}</h1>
        <SignInForm />
        <div className="text-center">
          <LanguageSwitch />
        </div>
      </main>
    </div>
  );
}

export function SignInDialog() {
  const { t } = useTranslation();
  return (
    <Dialog title={t('account.signInAgain')}>
      <SignInForm />
    </Dialog>
  );
}

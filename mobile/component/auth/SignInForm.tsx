import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loginRequestSchema } from '@arriero/core/accounts/account';
import { Button } from '@/component/common/Button';
import { FormField } from '@/component/common/FormField';
import type { Failure } from '@/services/failure';
import { useAppDispatch } from '@/store/hooks';
import { signIn } from '@/store/sessionThunks';
import { useSchemaForm } from '@/utils/useSchemaForm';
import { SignInRefusal } from './SignInRefusal';

export function SignInForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<Failure | null>(null);
  const { control, handleSubmit, setFocus, formState } = useSchemaForm(loginRequestSchema, {
    companyCode: '',
    email: '',
    password: '',
  });

  const submit = handleSubmit(async (login) => {
    const result = await dispatch(signIn(login));
    if (signIn.rejected.match(result)) setFailure(result.error);
  });

  return (
    <>
      <FormField
        onDark
        control={control}
        name="companyCode"
        icon="building"
        label={t('auth.companyCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        onDark
        control={control}
        name="email"
        icon="envelope"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        onDark
        control={control}
        name="password"
        icon="lock"
        label={t('auth.password')}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button
        variant="primary"
        label={t('auth.submit')}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      {failure && <SignInRefusal failure={failure} onClose={() => setFailure(null)} />}
    </>
  );
}

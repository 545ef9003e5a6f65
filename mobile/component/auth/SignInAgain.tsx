import { useTranslation } from 'react-i18next';
import { loginRequestSchema } from '@arriero/core/accounts/account';
import { Button } from '@/component/common/Button';
import { ButtonRow } from '@/component/common/ButtonRow';
import { Dialog } from '@/component/common/Dialog';
import { FormField } from '@/component/common/FormField';
import { errorText } from '@/i18n/errorText';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';
import { resumeLogin } from '@/store/sessionThunks';
import { useSchemaForm } from '@/utils/useSchemaForm';

const passwordSchema = loginRequestSchema.pick({ password: true });

export function SignInAgain({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const { control, handleSubmit, setError, formState } = useSchemaForm(passwordSchema, {
    password: '',
  });

  const submit = handleSubmit(async ({ password }) => {
    const result = await dispatch(resumeLogin(password));
    if (resumeLogin.fulfilled.match(result)) return onClose();
    const isMistyped = result.error.code === 'wrong_credentials';
    setError('password', {
      message: isMistyped ? t('problems.code.wrong_password') : errorText(t, result.error),
    });
  });

  return (
    <Dialog
      icon="key"
      title={t('auth.again')}
      message={user?.email}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button label={t('auth.later')} onPress={onClose} className="grow" />
          <Button
            variant="primary"
            label={t('auth.submit')}
            busy={formState.isSubmitting}
            onPress={submit}
          />
        </ButtonRow>
      }
    >
      <FormField
        control={control}
        name="password"
        label={t('auth.password')}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
    </Dialog>
  );
}

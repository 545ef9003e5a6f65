import { useTranslation } from 'react-i18next';
import { PASSWORD_MIN_LENGTH, passwordChangeSchema } from '@arriero/core/accounts/account';
import type { ScreenProps } from '@/app/routes';
import { Banner } from '@/component/common/Banner';
import { Button } from '@/component/common/Button';
import { Dialog } from '@/component/common/Dialog';
import { FormField } from '@/component/common/FormField';
import { Header } from '@/component/common/Header';
import { Screen } from '@/component/common/Screen';
import { Text } from '@/component/common/Text';
import { errorText } from '@/i18n/errorText';
import { useAppDispatch } from '@/store/hooks';
import { changePassword } from '@/store/sessionThunks';
import { useSchemaForm } from '@/utils/useSchemaForm';

export function ChangePassword({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, setError, setFocus, formState } = useSchemaForm(
    passwordChangeSchema,
    { currentPassword: '', newPassword: '' },
  );
  const { errors, isSubmitting, isSubmitSuccessful } = formState;

  const submit = handleSubmit(async (change) => {
    const result = await dispatch(changePassword(change));
    if (!changePassword.rejected.match(result)) return;
    const where = result.error.code === 'wrong_password' ? 'currentPassword' : 'root';
    setError(where, { message: errorText(t, result.error) });
  });

  return (
    <Screen
      header={<Header title={t('account.password.title')} />}
      footer={
        <Button variant="primary" label={t('common.save')} busy={isSubmitting} onPress={submit} />
      }
    >
      {errors.root && (
        <Banner icon="triangle-exclamation" tone="stop" title={errors.root.message} />
      )}
      <FormField
        control={control}
        name="currentPassword"
        label={t('account.password.current')}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormField
        control={control}
        name="newPassword"
        label={t('account.password.new')}
        secureTextEntry
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Text size="small" color="soft">
        {t('account.password.hint', { minimum: String(PASSWORD_MIN_LENGTH) })}
      </Text>
      {isSubmitSuccessful && (
        <Dialog
          icon="check"
          title={t('account.password.changed')}
          message={t('account.password.changedHint')}
          onClose={navigation.goBack}
        />
      )}
    </Screen>
  );
}

import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestResetCode, useResetPassword } from '@api/services/auth';
import CodeField from '@components/fields/CodeField';
import NewPasswordField from '@components/fields/NewPasswordField';
import FormIntro from '@components/FormIntro';
import { Button, Card, FormError, Screen } from '@components/ui';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { showErrorToast, showToast } from '@store/toastStore';
import { createSubmitHandler, getNextFieldProps } from '@utils/forms';
import { useDeviceDescription } from './useDeviceDescription';

const ResetPasswordScreen = ({ route }) => {
  const { t } = useTranslation();
  const { email } = route.params;
  const device = useDeviceDescription();
  const resetPassword = useResetPassword();
  const requestResetCode = useRequestResetCode();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  useDiscardGuard(form.formState.isDirty);

  const savePassword = async values => {
    await resetPassword.mutateAsync({ ...values, email, device });
    showToast(t('auth.resetPassword.saved'));
  };
  const submit = createSubmitHandler(form, savePassword, {
    invalid_reset_code: 'code',
  });

  const resendCode = () =>
    requestResetCode
      .mutateAsync(email, {
        onSuccess: () => showToast(t('auth.resetPassword.resent')),
      })
      .catch(showErrorToast);

  return (
    <Screen
      title={t('auth.resetPassword.title')}
      width="form"
      aside={
        <FormIntro
          icon="email-check"
          message={t('auth.resetPassword.intro', { email })}
        />
      }
    >
      <Card isForm>
        <CodeField
          control={form.control}
          label={t('auth.resetPassword.code')}
          {...getNextFieldProps(form, 'password')}
        />
        <NewPasswordField
          control={form.control}
          label={t('auth.resetPassword.password')}
          onSubmitEditing={submit}
        />
        <FormError control={form.control} />
        <Button
          label={t('auth.resetPassword.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      </Card>
      <Button
        label={t('auth.resetPassword.resend')}
        variant="text"
        isLoading={requestResetCode.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
};

export default ResetPasswordScreen;

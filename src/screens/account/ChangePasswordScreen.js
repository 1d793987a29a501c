import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangePassword } from '@api/services/auth';
import NewPasswordField from '@components/fields/NewPasswordField';
import FormIntro from '@components/FormIntro';
import { Button, Card, FormError, Screen } from '@components/ui';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { showToast } from '@store/toastStore';
import { createSubmitHandler, getNextFieldProps } from '@utils/forms';
import CurrentPasswordField from './components/CurrentPasswordField';

const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const changePassword = useChangePassword();
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty);

  const savePassword = async values => {
    await changePassword.mutateAsync(values);
    showToast(t('account.password.changed'));
    allowLeave();
    navigation.goBack();
  };
  const submit = createSubmitHandler(form, savePassword, {
    wrong_password: 'currentPassword',
  });

  return (
    <Screen
      title={t('settings.rows.changePassword')}
      width="form"
      aside={
        <FormIntro icon="lock-reset" message={t('account.password.effect')} />
      }
    >
      <Card isForm>
        <CurrentPasswordField
          control={form.control}
          name="currentPassword"
          {...getNextFieldProps(form, 'newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t('account.password.new')}
          onSubmitEditing={submit}
        />
        <FormError control={form.control} />
        <Button
          label={t('account.password.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      </Card>
    </Screen>
  );
};

export default ChangePasswordScreen;

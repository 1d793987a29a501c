import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestResetCode } from '@api/services/auth';
import EmailField from '@components/fields/EmailField';
import FormIntro from '@components/FormIntro';
import { Button, Card, FormError, Screen } from '@components/ui';
import { createSubmitHandler } from '@utils/forms';

const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const requestResetCode = useRequestResetCode();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const submit = createSubmitHandler(form, async ({ email }) => {
    await requestResetCode.mutateAsync(email);
    navigation.navigate('ResetPassword', { email: email.trim() });
  });

  return (
    <Screen
      title={t('auth.forgotPassword.title')}
      width="form"
      aside={
        <FormIntro
          icon="lock-question"
          message={t('auth.forgotPassword.intro')}
        />
      }
    >
      <Card isForm>
        <EmailField
          control={form.control}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
        <FormError control={form.control} />
        <Button
          label={t('auth.forgotPassword.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      </Card>
    </Screen>
  );
};

export default ForgotPasswordScreen;

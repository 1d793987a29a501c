import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSignUp } from '@api/services/auth';
import EmailField from '@components/fields/EmailField';
import NewPasswordField from '@components/fields/NewPasswordField';
import FormIntro from '@components/FormIntro';
import { Button, Card, FormError, FormField, Screen } from '@components/ui';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { usePendingInviteStore } from '@store/pendingInviteStore';
import {
  createSubmitHandler,
  getNextFieldProps,
  getRequiredRules,
  MAX_NAME_LENGTH,
} from '@utils/forms';
import { useDeviceDescription } from './useDeviceDescription';

const SignUpScreen = () => {
  const { t, i18n } = useTranslation();
  const device = useDeviceDescription();
  const hasInvite = usePendingInviteStore(state => state.code !== '');
  const signUp = useSignUp();
  const form = useForm({
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const submit = createSubmitHandler(
    form,
    values =>
      signUp.mutateAsync({ ...values, language: i18n.language, device }),
    { email_taken: 'email' },
  );
  useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      title={t('auth.signUp.title')}
      width="form"
      aside={
        <FormIntro
          icon={hasInvite ? 'check-decagram' : 'account-heart'}
          message={
            hasInvite ? t('auth.signUp.inviteIntro') : t('auth.signUp.intro')
          }
        />
      }
    >
      <Card isForm>
        <FormField
          control={form.control}
          name="displayName"
          rules={getRequiredRules(t('auth.signUp.nameRequired'))}
          label={t('auth.signUp.name')}
          hint={t('auth.signUp.nameHint')}
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="name"
          maxLength={MAX_NAME_LENGTH}
          {...getNextFieldProps(form, 'email')}
        />
        <EmailField
          control={form.control}
          {...getNextFieldProps(form, 'password')}
        />
        <NewPasswordField
          control={form.control}
          label={t('auth.fields.password')}
          onSubmitEditing={submit}
        />
        <FormError control={form.control} />
        <Button
          label={t('auth.signUp.submit')}
          isLoading={form.formState.isSubmitting}
          onPress={submit}
        />
      </Card>
    </Screen>
  );
};

export default SignUpScreen;

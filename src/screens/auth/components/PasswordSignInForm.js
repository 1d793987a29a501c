import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSignIn } from '@api/services/auth';
import EmailField from '@components/fields/EmailField';
import { Button, FormError, FormField } from '@components/ui';
import { spacing } from '@theme';
import { createSubmitHandler, getNextFieldProps } from '@utils/forms';
import { useDeviceDescription } from '../useDeviceDescription';

const PasswordSignInForm = ({ form }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDeviceDescription();
  const signIn = useSignIn();
  const submit = createSubmitHandler(form, values =>
    signIn.mutateAsync({ ...values, device }),
  );

  return (
    <>
      <EmailField
        control={form.control}
        {...getNextFieldProps(form, 'password')}
      />
      <FormField
        control={form.control}
        name="password"
        rules={{ required: t('auth.signIn.passwordRequired') }}
        label={t('auth.fields.password')}
        icon="lock-outline"
        isPassword
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Button
        label={t('auth.signIn.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
      <Button
        label={t('auth.signIn.forgotPassword')}
        variant="text"
        onPress={() =>
          navigation.navigate('ForgotPassword', {
            email: form.getValues('email'),
          })
        }
        style={styles.link}
      />
    </>
  );
};

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.sm },
});

export default PasswordSignInForm;

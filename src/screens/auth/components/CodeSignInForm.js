import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { useSignIn } from '@api/services/auth';
import CodeField from '@components/fields/CodeField';
import { Button, FormError } from '@components/ui';
import { setPendingInviteCode } from '@store/pendingInviteStore';
import { createSubmitHandler } from '@utils/forms';
import { useCallPermissionRequest } from '../useCallPermissionRequest';
import { useDeviceDescription } from '../useDeviceDescription';

const CodeSignInForm = ({ form }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDeviceDescription();
  const requestCallPermissions = useCallPermissionRequest();
  const signIn = useSignIn();
  const isTv = device.kind === 'tv';

  const signInWithCode = async ({ code }) => {
    try {
      await signIn.mutateAsync({ code, device });
      requestCallPermissions();
    } catch (error) {
      if (error.code !== 'account_required') {
        throw error;
      }
      setPendingInviteCode(code);
      navigation.navigate('SignUp');
    }
  };
  const submit = createSubmitHandler(form, signInWithCode, {
    invalid_code: 'code',
    expired_code: 'code',
  });

  return (
    <>
      <CodeField
        control={form.control}
        label={t('auth.fields.inviteCode')}
        hint={isTv ? t('auth.signIn.tvCodeHint') : t('auth.signIn.codeHint')}
        autoFocus={isTv}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Button
        label={t('auth.signIn.submit')}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
};

export default CodeSignInForm;

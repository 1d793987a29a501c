import { useTranslation } from 'react-i18next';
import { useResendConfirmation } from '@api/services/auth';
import { Notice } from '@components/ui';
import { showErrorToast, showToast } from '@store/toastStore';

const ConfirmationNotice = ({ email }) => {
  const { t } = useTranslation();
  const resendConfirmation = useResendConfirmation();

  const resendMail = () =>
    resendConfirmation
      .mutateAsync(undefined, {
        onSuccess: () => showToast(t('settings.confirmation.sent', { email })),
      })
      .catch(showErrorToast);

  return (
    <Notice
      tone="warning"
      icon="email-alert"
      title={t('settings.confirmation.title')}
      message={t('settings.confirmation.message')}
      actionLabel={t('settings.confirmation.resend')}
      isActionLoading={resendConfirmation.isPending}
      onAction={resendMail}
    />
  );
};

export default ConfirmationNotice;

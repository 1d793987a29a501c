import { useTranslation } from 'react-i18next';
import { useControllers } from '@hooks/useControllers';
import { requestConfirmation } from '@store/dialogStore';
import { ListRow } from '../ui';

const SignOutRow = ({ warning }) => {
  const { t } = useTranslation();
  const { session } = useControllers();

  const confirmSignOut = async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'logout',
      title: t('settings.signOut.title'),
      message: warning,
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await session.signOut();
    }
  };

  return (
    <ListRow
      icon="logout"
      title={t('settings.signOut.action')}
      isDestructive
      onPress={confirmSignOut}
    />
  );
};

export default SignOutRow;

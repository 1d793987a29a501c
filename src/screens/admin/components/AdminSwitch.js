import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { useSetAdmin } from '@api/services/members';
import { SwitchRow } from '@components/ui';
import { requestConfirmation } from '@store/dialogStore';
import { showErrorToast } from '@store/toastStore';

const AdminSwitch = ({ member, isSelf, disabled }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setAdmin = useSetAdmin(member.id);
  const withdrawal = isSelf ? 'resign' : 'withdraw';

  const confirmChange = async isAdmin => {
    const change = isAdmin ? 'grant' : withdrawal;
    const isConfirmed = await requestConfirmation({
      icon: 'shield-account',
      title: t(`admin.rights.${change}.title`, { name: member.displayName }),
      message: t(`admin.rights.${change}.message`),
      confirmLabel: t(`admin.rights.${change}.action`),
      isDestructive: !isAdmin,
    });
    if (isConfirmed) {
      setAdmin
        .mutateAsync(isAdmin, {
          // The admin screens below this one are no longer accessible.
          onSuccess: () => isSelf && navigation.popToTop(),
        })
        .catch(showErrorToast);
    }
  };

  return (
    <SwitchRow
      icon="shield-account"
      title={t('admin.member.adminRole')}
      subtitle={t('admin.rights.hint')}
      isOn={setAdmin.isPending ? setAdmin.variables : member.isAdmin}
      disabled={disabled || setAdmin.isPending}
      onChange={confirmChange}
    />
  );
};

export default AdminSwitch;

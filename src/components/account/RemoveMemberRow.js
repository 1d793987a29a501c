import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { useRemoveMember } from '@api/services/members';
import { ListRow } from '@components/ui';
import { useMembership } from '@hooks/useMembership';
import { requestConfirmation } from '@store/dialogStore';
import { showErrorToast, showToast } from '@store/toastStore';

const RemoveMemberRow = ({ member, isSelf, disabled }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOnlyMember } = useMembership();
  const removal = useRemoveMember(member.id);
  const name = member.displayName;
  const action = isSelf ? 'leave' : 'remove';
  const icon = isSelf ? 'exit-run' : 'account-remove';
  const ownWarning = isOnlyMember ? 'onlyMember' : 'self';

  const handleRemoval = () => {
    showToast(t(`admin.removal.${action}.done`, { name }));
    if (!isSelf) {
      navigation.goBack();
    }
  };

  const confirmRemoval = async () => {
    const isConfirmed = await requestConfirmation({
      icon,
      title: t(`admin.removal.${action}.title`, { name }),
      message: t(`admin.removal.warning.${isSelf ? ownWarning : member.role}`),
      confirmLabel: t(`admin.removal.${action}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      // The callbacks of `mutate` would be dropped: a socket event can unmount this row first.
      await removal.mutateAsync().then(handleRemoval, showErrorToast);
    }
  };

  return (
    <ListRow
      icon={icon}
      title={t(`admin.removal.${action}.row`)}
      isDestructive
      disabled={disabled || removal.isPending}
      onPress={confirmRemoval}
    />
  );
};

export default RemoveMemberRow;

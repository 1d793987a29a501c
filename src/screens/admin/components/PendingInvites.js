import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useInviteList, useRevokeInvite } from '@api/services/invites';
import { useMember } from '@api/services/members';
import {
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  SectionLabel,
} from '@components/ui';
import { requestConfirmation } from '@store/dialogStore';
import { showErrorToast } from '@store/toastStore';
import { spacing } from '@theme';
import { formatShortDate } from '@utils/time';

const InviteRow = ({ invite }) => {
  const { t } = useTranslation();
  const revocation = useRevokeInvite();
  const patientName = useMember(invite.patientId).data?.displayName;
  const name = patientName ?? invite.email ?? t('people.invite.role.staff');

  const confirmRevocation = async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'ticket-outline',
      title: t('admin.invites.confirmTitle'),
      message: t('admin.invites.confirmMessage'),
      confirmLabel: t('admin.invites.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutateAsync(invite.id).catch(showErrorToast);
    }
  };

  return (
    <ListRow
      icon={invite.role === 'patient' ? 'television' : 'email-fast'}
      tone="warning"
      name={name}
      subtitle={t(`admin.invites.validity.${invite.role}`, {
        date: formatShortDate(invite.expiresAt),
      })}
      trailing={
        <IconButton
          icon="close"
          variant="muted"
          label={t('admin.invites.revokeFor', { name })}
          disabled={revocation.isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
};

const PendingInvites = () => {
  const { t } = useTranslation();
  const { data: invites = [], isError, refetch } = useInviteList();

  if (isError) {
    return (
      <Notice
        tone="warning"
        message={t('admin.invites.loadFailed')}
        actionLabel={t('common.retry')}
        onAction={() => refetch()}
        style={styles.section}
      />
    );
  }
  return (
    invites.length > 0 && (
      <>
        <SectionLabel isInList>{t('admin.invites.title')}</SectionLabel>
        <ListGroup style={styles.section}>
          {invites.map(invite => (
            <InviteRow key={invite.id} invite={invite} />
          ))}
        </ListGroup>
      </>
    )
  );
};

const styles = StyleSheet.create({
  section: { marginBottom: spacing.md },
});

export default PendingInvites;

import { useTranslation } from 'react-i18next';
import { useRevokeSession, useSessionList } from '@api/services/sessions';
import { requestConfirmation } from '@store/dialogStore';
import { useSessionStore } from '@store/sessionStore';
import { showErrorToast } from '@store/toastStore';
import { DEVICE_KIND_ICONS } from '@utils/devices';
import { formatShortDate } from '@utils/time';
import {
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  QueryState,
  SkeletonList,
} from '../ui';

const SessionRow = ({ session }) => {
  const { t } = useTranslation();
  const isCurrent = useSessionStore(state => state.sessionId === session.id);
  const revocation = useRevokeSession(session.id);
  const { deviceName } = session;

  const confirmRevocation = async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'logout',
      title: t('account.sessions.confirmTitle', { deviceName }),
      message: t('account.sessions.confirmMessage'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutateAsync().catch(showErrorToast);
    }
  };
  const detail = isCurrent
    ? t('account.sessions.current')
    : t('account.sessions.since', { date: formatShortDate(session.createdAt) });

  return (
    <ListRow
      icon={DEVICE_KIND_ICONS[session.deviceKind]}
      tone={isCurrent ? 'success' : 'primary'}
      title={deviceName}
      subtitle={`${t(`account.sessions.platform.${session.platform}`)} · ${detail}`}
      trailing={
        !isCurrent && (
          <IconButton
            icon="logout"
            variant="dangerTinted"
            label={t('account.sessions.revoke', { deviceName })}
            disabled={revocation.isPending}
            onPress={confirmRevocation}
          />
        )
      }
    />
  );
};

const SessionList = ({ memberId }) => {
  const { t } = useTranslation();

  return (
    <QueryState
      query={useSessionList(memberId)}
      skeleton={<SkeletonList rowCount={2} />}
      empty={
        <Notice
          tone="warning"
          icon="cellphone-off"
          title={t('account.sessions.emptyTitle')}
          message={t('account.sessions.emptyMessage')}
        />
      }
      isCompact
    >
      {sessions => (
        <ListGroup>
          {sessions.map(session => (
            <SessionRow key={session.id} session={session} />
          ))}
        </ListGroup>
      )}
    </QueryState>
  );
};

export default SessionList;

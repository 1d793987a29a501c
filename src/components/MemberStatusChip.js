import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@store/connectionStore';
import { getDisplayStatus } from '@utils/memberStatus';
import { StatusChip } from './ui';

const APPEARANCE_BY_STATUS = {
  idle: { icon: 'check-circle', tone: 'success' },
  ringing: { icon: 'phone-ring', tone: 'danger' },
  missed: { icon: 'phone-missed', tone: 'warning' },
  held: { icon: 'pause-circle', tone: 'held' },
  inCall: { icon: 'video', tone: 'primary' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
};

const MemberStatusChip = ({ member, style }) => {
  const { t } = useTranslation();
  const status = getDisplayStatus(member, useIsOffline());
  return (
    <StatusChip
      label={t(`people.status.${status}`)}
      style={style}
      {...APPEARANCE_BY_STATUS[status]}
    />
  );
};

export default MemberStatusChip;

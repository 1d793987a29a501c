import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { useHasWakeableStaff } from '@api/services/push';
import { Notice } from '@components/ui';
import { useWakeSettings } from '@hooks/useWakeSettings';
import { useIphoneNoticeStore, usePushStore } from '@store/pushStore';
import { useCurrentMember } from '@store/sessionStore';

const WARNING_STYLES = {
  blocked: { icon: 'bell-off', tone: 'warning' },
  noStaff: { icon: 'account-alert', tone: 'warning' },
  restricted: { icon: 'bell-alert', tone: 'warning' },
  iphone: { icon: 'email-fast', tone: 'primary' },
};

/** Returns the most serious key of WARNING_STYLES that applies, or undefined. */
const useWarningName = () => {
  const { wakeStatus } = useWakeSettings();
  const isAdmin = Boolean(useCurrentMember()?.isAdmin);
  const isRegistered = usePushStore(state => state.isRegistered);
  const isIphoneNoticeRead = useIphoneNoticeStore(state => state.isRead);
  // Until this device has registered, the server counts it as unreachable.
  const { data: hasWakeableStaff } = useHasWakeableStaff({
    enabled: isAdmin && isRegistered,
  });

  const conditions = {
    blocked: wakeStatus === 'blocked',
    noStaff: isAdmin && hasWakeableStaff === false,
    restricted: wakeStatus === 'restricted',
    iphone: wakeStatus === 'iphone' && !isIphoneNoticeRead,
  };
  return Object.keys(conditions).find(name => conditions[name]);
};

const ReachabilityWarning = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const warningName = useWarningName();

  return warningName ? (
    <Notice
      {...WARNING_STYLES[warningName]}
      title={t(`push.warning.${warningName}.title`)}
      message={t(`push.warning.${warningName}.message`)}
      onPress={() => navigation.navigate('Reachability')}
    />
  ) : null;
};

export default ReachabilityWarning;

import { useCurrentMember } from '@store/sessionStore';
import PressFeedback from './components/PressFeedback';
import StaffAlerts from './components/StaffAlerts';

const AlertOverlay = () => {
  const member = useCurrentMember();
  return member.role === 'staff' ? (
    <StaffAlerts memberId={member.id} />
  ) : (
    <PressFeedback />
  );
};

export default AlertOverlay;

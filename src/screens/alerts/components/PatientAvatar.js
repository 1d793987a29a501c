import { useMember } from '@api/services/members';
import { Avatar } from '@components/ui';

/** The alert's own name gives the initials while the member list loads, and for a removed patient. */
const PatientAvatar = ({ alert, size }) => {
  const patient = useMember(alert.patientId).data;
  return (
    <Avatar
      member={patient ?? { displayName: alert.patientName }}
      size={size}
    />
  );
};

export default PatientAvatar;

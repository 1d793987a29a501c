import { useTranslation } from 'react-i18next';
import { refreshQueries } from '@api/queryClient';
import { useMember } from '@api/services/members';
import LatestReadings from '@components/devices/LatestReadings';
import IdentityCard from '@components/IdentityCard';
import AvatarPicker from '@components/media/AvatarPicker';
import MemberQueryState from '@components/MemberQueryState';
import MemberStatusChip from '@components/MemberStatusChip';
import { Screen } from '@components/ui';
import CareSection from './components/CareSection';
import MessageSection from './components/MessageSection';
import PatientActions from './components/PatientActions';
import RecentCalls from './components/RecentCalls';
import SettingsSection from './components/SettingsSection';

const PatientSummary = ({ patient }) => (
  <>
    <IdentityCard
      leading={<AvatarPicker member={patient} size={80} />}
      name={patient.displayName}
    >
      <MemberStatusChip member={patient} />
    </IdentityCard>
    <PatientActions patientId={patient.id} />
  </>
);

const PatientDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const { data: member } = useMember(patientId);

  return (
    <Screen
      title={t('people.role.patient')}
      eyebrow={member?.displayName}
      aside={member && <PatientSummary patient={member} />}
      onRefresh={() => refreshQueries()}
      testID="patient-detail"
    >
      <MemberQueryState memberId={patientId}>
        {patient => (
          <>
            <CareSection patient={patient} />
            <LatestReadings patientId={patientId} />
            <MessageSection patientId={patientId} />
            <RecentCalls patientId={patientId} />
            <SettingsSection patient={patient} />
          </>
        )}
      </MemberQueryState>
    </Screen>
  );
};

export default PatientDetailScreen;

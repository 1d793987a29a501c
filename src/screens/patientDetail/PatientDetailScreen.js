import { useTranslation } from 'react-i18next';
import { refreshQueries } from '@api/queryClient';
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

const PatientDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { patientId } = route.params;

  return (
    <Screen
      title={t('people.role.patient')}
      onRefresh={() => refreshQueries()}
      testID="patient-detail"
    >
      <MemberQueryState memberId={patientId}>
        {patient => (
          <>
            <IdentityCard
              leading={<AvatarPicker member={patient} size={80} />}
              title={patient.displayName}
            >
              <MemberStatusChip member={patient} />
            </IdentityCard>
            <PatientActions patientId={patientId} />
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

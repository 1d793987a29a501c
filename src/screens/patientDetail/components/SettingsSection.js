import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import AutoAnswerSwitch from '@components/calls/AutoAnswerSwitch';
import ClockStyleRow from '@components/settings/ClockStyleRow';
import { ListGroup, ListRow, SectionLabel } from '@components/ui';
import { useCurrentMember } from '@store/sessionStore';

const SettingsSection = ({ patient }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useCurrentMember();
  const params = { memberId: patient.id };

  return (
    <>
      <SectionLabel>{t('admin.patient.settings')}</SectionLabel>
      <ListGroup>
        <AutoAnswerSwitch patientId={patient.id} />
        <ClockStyleRow member={patient} />
        <ListRow
          icon="music-note"
          tone="warning"
          title={t('settings.rows.ringtones')}
          onPress={() => navigation.navigate('Ringtones', params)}
        />
        {isAdmin && (
          <ListRow
            icon="devices"
            title={t('settings.rows.signedInDevices')}
            onPress={() => navigation.navigate('MemberAdmin', params)}
          />
        )}
      </ListGroup>
    </>
  );
};

export default SettingsSection;

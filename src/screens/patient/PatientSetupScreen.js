import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import WakeSettingList from '@components/push/WakeSettingList';
import CallSettings from '@components/settings/CallSettings';
import DisplaySettings from '@components/settings/DisplaySettings';
import PermissionRow from '@components/settings/PermissionRow';
import SignOutRow from '@components/settings/SignOutRow';
import { Button, ListGroup, Screen, SectionLabel } from '@components/ui';
import { useLayout } from '@hooks/useLayout';
import { useCurrentMember } from '@store/sessionStore';
import { spacing } from '@theme';
import CameraAimRow from './components/CameraAimRow';

/** Settings of the patient's device, for the relative or carer who installs it. */
const PatientSetupScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { displayName } = useCurrentMember();
  const { isLandscape } = useLayout();
  const columnStyle = [styles.column, isLandscape && styles.landscapeColumn];

  return (
    <Screen
      title={t('patient.setup.title')}
      eyebrow={displayName}
      width="wide"
      actions={
        <Button
          label={t('common.done')}
          size="small"
          hasPreferredFocus
          onPress={() => navigation.goBack()}
        />
      }
    >
      <View style={[styles.columns, isLandscape && styles.landscapeColumns]}>
        <View style={columnStyle}>
          <SectionLabel>{t('patient.setup.pictureAndSound')}</SectionLabel>
          <ListGroup>
            <PermissionRow name="camera" icon="video" />
            <PermissionRow name="microphone" icon="microphone" />
            <CameraAimRow />
          </ListGroup>
          <SectionLabel>{t('settings.sections.calls')}</SectionLabel>
          <CallSettings />
        </View>
        <View style={columnStyle}>
          <SectionLabel>{t('settings.sections.display')}</SectionLabel>
          <DisplaySettings />
          <SectionLabel>{t('patient.setup.thisDevice')}</SectionLabel>
          <WakeSettingList />
          <ListGroup>
            <SignOutRow
              warning={t('patient.setup.signOutWarning', { name: displayName })}
            />
          </ListGroup>
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  columns: { columnGap: spacing.xxl, rowGap: spacing.md },
  landscapeColumns: { flexDirection: 'row' },
  column: { gap: spacing.md },
  landscapeColumn: { flex: 1 },
});

export default PatientSetupScreen;

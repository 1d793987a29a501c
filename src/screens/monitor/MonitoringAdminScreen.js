import { useTranslation } from 'react-i18next';
import { useRetentionPolicy } from '@api/services/recordings';
import {
  ListGroup,
  ListRow,
  Notice,
  QueryState,
  Screen,
  SectionLabel,
  SwitchRow,
} from '@components/ui';
import { useCameras } from '@hooks/useCameras';
import { combineQueries } from '@utils/combineQueries';
import { DEVICE_KIND_ICONS } from '@utils/devices';
import RetentionRow from './components/RetentionRow';
import { useCameraSwitch } from './useCameraSwitch';

const DeviceSwitches = ({ role, cameras }) => {
  const { t } = useTranslation();
  const setEnabled = useCameraSwitch();
  const roleCameras = cameras.filter(({ member }) => member.role === role);

  const describeDevice = ({ member, isThisDevice, isOnline }) =>
    [
      member.displayName,
      isThisDevice && t('monitor.admin.thisDevice'),
      !isOnline && t('monitor.availability.offline'),
    ]
      .filter(Boolean)
      .join(' · ');

  return roleCameras.length > 0 ? (
    <>
      <SectionLabel>{t(`monitor.admin.devices.${role}`)}</SectionLabel>
      <ListGroup>
        {roleCameras.map(camera => (
          <SwitchRow
            key={camera.id}
            icon={DEVICE_KIND_ICONS[camera.deviceKind]}
            tone={camera.isEnabled ? 'success' : 'neutral'}
            title={camera.deviceName}
            subtitle={describeDevice(camera)}
            isOn={camera.isEnabled}
            onChange={isEnabled => setEnabled(camera, isEnabled)}
          />
        ))}
      </ListGroup>
    </>
  ) : null;
};

const MonitoringAdminScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = combineQueries(useCameras(), useRetentionPolicy());

  return (
    <Screen title={t('monitor.admin.title')} onRefresh={query.refetch}>
      <QueryState query={query} isCompact>
        {([cameras, { retentionDays }]) => (
          <>
            <Notice
              icon="shield-lock"
              message={t('monitor.admin.explanation')}
            />
            <ListGroup>
              <ListRow
                icon="eye"
                tone="held"
                title={t('monitor.log.title')}
                subtitle={t('monitor.log.summary')}
                onPress={() => navigation.navigate('CameraAccessLog')}
              />
              <RetentionRow retentionDays={retentionDays} />
            </ListGroup>
            <DeviceSwitches role="patient" cameras={cameras} />
            <DeviceSwitches role="staff" cameras={cameras} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default MonitoringAdminScreen;

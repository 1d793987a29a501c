import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRetentionPolicy } from '@api/services/recordings';
import NameSearchList from '@components/NameSearchList';
import {
  GroupedRow,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  SectionLabel,
  SwitchRow,
} from '@components/ui';
import { useCameras } from '@hooks/useCameras';
import { spacing } from '@theme';
import { combineQueries } from '@utils/combineQueries';
import { DEVICE_KIND_ICONS } from '@utils/devices';
import RetentionRow from './components/RetentionRow';
import { useCameraSwitch } from './useCameraSwitch';

const MonitoringAdminScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const setEnabled = useCameraSwitch();
  const [searchText, setSearchText] = useState('');
  const camerasQuery = useCameras({ order: 'member', search: searchText });
  const query = combineQueries(camerasQuery, useRetentionPolicy());
  const [cameras = [], policy] = query.data ?? [];

  const describeDevice = ({ deviceName, isThisDevice, isOnline }) =>
    [
      deviceName,
      isThisDevice && t('monitor.admin.thisDevice'),
      !isOnline && t('monitor.availability.offline'),
    ]
      .filter(Boolean)
      .join(' · ');

  const renderItem = ({ item: camera, index }) => {
    const { role } = camera.member;
    const isFirst = role !== cameras[index - 1]?.member.role;
    return (
      <>
        {isFirst && (
          <SectionLabel isInList>
            {t(`monitor.admin.devices.${role}`)}
          </SectionLabel>
        )}
        <GroupedRow
          isFirst={isFirst}
          isLast={role !== cameras[index + 1]?.member.role}
        >
          <SwitchRow
            key={camera.id}
            icon={DEVICE_KIND_ICONS[camera.deviceKind]}
            tone={camera.isEnabled ? 'success' : 'neutral'}
            name={camera.member.displayName}
            subtitle={describeDevice(camera)}
            isOn={camera.isEnabled}
            onChange={isEnabled => setEnabled(camera, isEnabled)}
          />
        </GroupedRow>
      </>
    );
  };

  const header = (
    <View style={styles.header}>
      <Notice icon="shield-lock" message={t('monitor.admin.explanation')} />
      <ListGroup>
        <ListRow
          icon="eye"
          tone="held"
          title={t('monitor.log.title')}
          subtitle={t('monitor.log.summary')}
          onPress={() => navigation.navigate('CameraAccessLog')}
        />
        <RetentionRow retentionDays={policy?.retentionDays} />
      </ListGroup>
    </View>
  );

  return (
    <Screen title={t('monitor.admin.title')} isScrollable={false}>
      <NameSearchList
        query={query}
        data={cameras}
        searchText={searchText}
        onSearch={setSearchText}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ListHeaderComponent={searchText ? null : header}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});

export default MonitoringAdminScreen;

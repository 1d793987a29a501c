import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceList, useDeviceSummary } from '@api/services/devices';
import PatientHeading from '@components/devices/PatientHeading';
import NameSearchList from '@components/NameSearchList';
import { EmptyState, IconButton, ListGroup, Screen } from '@components/ui';
import { usePatientList } from '@hooks/usePatientList';
import { useCurrentMember } from '@store/sessionStore';
import { spacing } from '@theme';
import { combineQueries } from '@utils/combineQueries';
import { listRowOwners } from '@utils/devices';

import DeviceRow from './components/DeviceRow';
import MissingKeyNotice from './components/MissingKeyNotice';

const DevicesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isAdmin = useCurrentMember()?.isAdmin;
  const [searchText, setSearchText] = useState('');
  const query = combineQueries(
    useDeviceList({ search: searchText }),
    usePatientList(),
  );
  const [devices, patients] = query.data ?? [[], []];
  const summary = useDeviceSummary().data;
  const addDevice = () => navigation.navigate('AddDevice');

  const renderSection = ({ item: patient }) => (
    <View style={styles.section}>
      <PatientHeading patient={patient} />
      <ListGroup>
        {devices
          .filter(({ patientId }) => patientId === patient.id)
          .map(device => (
            <DeviceRow
              key={device.id}
              device={device}
              onPress={() =>
                navigation.navigate('DeviceDetail', { deviceId: device.id })
              }
            />
          ))}
      </ListGroup>
    </View>
  );

  return (
    <Screen
      title={t('devices.list.title')}
      isScrollable={false}
      actions={
        isAdmin && (
          <>
            <IconButton
              icon="key-variant"
              label={t('devices.keys.title')}
              onPress={() => navigation.navigate('GatewayKeys')}
            />
            <IconButton
              icon="plus"
              label={t('devices.list.add')}
              onPress={addDevice}
            />
          </>
        )
      }
    >
      <NameSearchList
        query={query}
        data={listRowOwners(devices, patients)}
        searchText={searchText}
        onSearch={setSearchText}
        keyExtractor={({ id }) => id}
        renderItem={renderSection}
        ListHeaderComponent={
          isAdmin && summary?.gatewayDeviceCount > 0 ? (
            <MissingKeyNotice style={styles.notice} />
          ) : null
        }
        empty={
          <EmptyState
            icon="gesture-tap-button"
            title={t('devices.list.emptyTitle')}
            message={t(
              isAdmin ? 'devices.list.emptyAdmin' : 'devices.list.emptyStaff',
            )}
            actionLabel={t('devices.list.addFirst')}
            actionIcon="plus"
            onAction={isAdmin ? addDevice : undefined}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.xl },
  notice: { marginBottom: spacing.lg },
});

export default DevicesScreen;

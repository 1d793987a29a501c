import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceList } from '@api/services/devices';
import PatientHeading from '@components/devices/PatientHeading';
import NameSearchList from '@components/NameSearchList';
import {
  EmptyState,
  IconButton,
  ListGroup,
  QueryState,
  Screen,
} from '@components/ui';
import { usePatientList } from '@hooks/usePatientList';
import { useCurrentMember } from '@store/sessionStore';
import { spacing } from '@theme';
import { combineQueries } from '@utils/combineQueries';
import { isGatewayDeviceType } from '@utils/devices';

import DeviceRow from './components/DeviceRow';
import MissingKeyNotice from './components/MissingKeyNotice';

const groupByPatient = (patients, devices) =>
  patients
    .map(patient => ({
      patient,
      devices: devices.filter(({ patientId }) => patientId === patient.id),
    }))
    .filter(section => section.devices.length > 0);

const DevicesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isAdmin = useCurrentMember()?.isAdmin;
  const query = combineQueries(usePatientList(), useDeviceList());
  const addDevice = () => navigation.navigate('AddDevice');

  const renderSection = ({ item: { patient, devices } }) => (
    <View style={styles.section}>
      <PatientHeading patient={patient} />
      <ListGroup>
        {devices.map(device => (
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
      <QueryState
        query={query}
        isEmpty={([, devices]) => devices.length === 0}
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
      >
        {([patients, devices]) => (
          <NameSearchList
            data={groupByPatient(patients, devices)}
            getName={({ patient }) => patient.displayName}
            keyExtractor={({ patient }) => patient.id}
            renderItem={renderSection}
            onRefresh={query.refetch}
            ListHeaderComponent={
              isAdmin &&
              devices.some(({ type }) => isGatewayDeviceType(type)) ? (
                <MissingKeyNotice style={styles.notice} />
              ) : null
            }
          />
        )}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.xl },
  notice: { marginBottom: spacing.lg },
});

export default DevicesScreen;

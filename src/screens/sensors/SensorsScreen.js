import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSensorList } from '@api/services/sensors';
import NoPatientsState from '@components/devices/NoPatientsState';
import PatientHeading from '@components/devices/PatientHeading';
import PatientSensors from '@components/devices/PatientSensors';
import SensorSkeleton from '@components/devices/SensorSkeleton';
import NameSearchList from '@components/NameSearchList';
import { QueryState, Screen } from '@components/ui';
import { usePatientList } from '@hooks/usePatientList';
import { spacing } from '@theme';
import { combineQueries } from '@utils/combineQueries';

/** Returns the patients who have readings, then the others. */
const sortPatients = (patients, sensors) => {
  const measuredIds = new Set(sensors.map(({ patientId }) => patientId));
  return [
    ...patients.filter(({ id }) => measuredIds.has(id)),
    ...patients.filter(({ id }) => !measuredIds.has(id)),
  ];
};

const SensorsScreen = () => {
  const { t } = useTranslation();
  const query = combineQueries(usePatientList(), useSensorList());

  return (
    <Screen title={t('sensors.title')} isScrollable={false}>
      <QueryState
        query={query}
        skeleton={<SensorSkeleton cardCount={4} />}
        isEmpty={([patients]) => patients.length === 0}
        empty={<NoPatientsState />}
      >
        {([patients, sensors]) => (
          <NameSearchList
            data={sortPatients(patients, sensors)}
            keyExtractor={({ id }) => id}
            onRefresh={query.refetch}
            renderItem={({ item: patient }) => (
              <View style={styles.section}>
                <PatientHeading patient={patient} />
                <PatientSensors patient={patient} sensors={sensors} />
              </View>
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.xl },
});

export default SensorsScreen;

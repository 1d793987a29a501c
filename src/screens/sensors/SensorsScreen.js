import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSensorList } from '@api/services/sensors';
import NoPatientsState from '@components/devices/NoPatientsState';
import PatientHeading from '@components/devices/PatientHeading';
import PatientSensors from '@components/devices/PatientSensors';
import SensorSkeleton from '@components/devices/SensorSkeleton';
import NameSearchList from '@components/NameSearchList';
import { Screen } from '@components/ui';
import { usePatientList } from '@hooks/usePatientList';
import { spacing } from '@theme';
import { combineQueries } from '@utils/combineQueries';
import { listRowOwners } from '@utils/devices';
import { filterByName } from '@utils/names';

const MAX_EMPTY_CARD_COUNT = 2;

/** Returns the patients who have readings and, once the last of those is known, the others. */
const listPatients = ({ data, hasNextPage, isPlaceholderData }, searchText) => {
  const [sensors, patients] = data;
  const measuredPatients = listRowOwners(sensors, patients);
  const otherPatients =
    hasNextPage || isPlaceholderData
      ? []
      : patients.filter(patient => !measuredPatients.includes(patient));
  return [...measuredPatients, ...filterByName(otherPatients, searchText)];
};

const SensorsScreen = () => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const sensorsQuery = useSensorList({ search: searchText });
  const query = combineQueries(sensorsQuery, usePatientList());
  const patients = query.data && listPatients(query, searchText);

  return (
    <Screen title={t('sensors.title')} isScrollable={false}>
      <NameSearchList
        query={query}
        data={patients}
        searchText={searchText}
        onSearch={setSearchText}
        skeleton={<SensorSkeleton cardCount={4} />}
        empty={<NoPatientsState />}
        keyExtractor={({ id }) => id}
        renderItem={({ item: patient }) => (
          <View style={styles.section}>
            <PatientHeading patient={patient} />
            <PatientSensors
              patient={patient}
              sensors={sensorsQuery.data}
              hasEmptyRow={patients.length > MAX_EMPTY_CARD_COUNT}
            />
          </View>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.xl },
});

export default SensorsScreen;

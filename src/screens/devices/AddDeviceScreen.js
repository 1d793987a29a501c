import { useTranslation } from 'react-i18next';

import NoPatientsState from '@components/devices/NoPatientsState';
import { QueryState, Screen } from '@components/ui';
import { usePatientList } from '@hooks/usePatientList';

import AddDeviceForm from './components/AddDeviceForm';

const AddDeviceScreen = ({ route }) => {
  const { t } = useTranslation();
  const patientsQuery = usePatientList();
  const { patientId, type = 'pushButton' } = route.params ?? {};
  const patients = patientsQuery.data ?? [];

  if (patients.length === 0) {
    return (
      <Screen title={t('devices.list.add')} width="form">
        <QueryState query={patientsQuery} empty={<NoPatientsState />} />
      </Screen>
    );
  }
  const onlyPatientId = patients.length === 1 ? patients[0].id : null;
  return (
    <AddDeviceForm
      defaultType={type}
      defaultPatientId={patientId ?? onlyPatientId}
    />
  );
};

export default AddDeviceScreen;

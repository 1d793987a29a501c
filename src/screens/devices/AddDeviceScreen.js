import { useTranslation } from 'react-i18next';

import NoPatientsState from '@components/devices/NoPatientsState';
import { QueryState, Screen } from '@components/ui';
import { usePatientList } from '@hooks/usePatientList';

import AddDeviceForm from './components/AddDeviceForm';

const AddDeviceScreen = ({ route }) => {
  const { t } = useTranslation();
  const patientsQuery = usePatientList();
  const { patientId, type = 'pushButton' } = route.params ?? {};

  return (
    <Screen title={t('devices.list.add')} width="form">
      <QueryState query={patientsQuery} empty={<NoPatientsState />}>
        {patients => (
          <AddDeviceForm
            defaultType={type}
            defaultPatientId={
              patientId ?? (patients.length === 1 ? patients[0].id : null)
            }
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default AddDeviceScreen;

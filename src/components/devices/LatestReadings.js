import { useTranslation } from 'react-i18next';

import { useMember } from '@api/services/members';
import { usePatientSensorList } from '@api/services/sensors';
import { combineQueries } from '@utils/combineQueries';

import { QueryState, SectionLabel } from '../ui';
import PatientSensors from './PatientSensors';
import SensorSkeleton from './SensorSkeleton';

const LatestReadings = ({ patientId }) => {
  const { t } = useTranslation();
  const query = combineQueries(
    useMember(patientId),
    usePatientSensorList(patientId),
  );

  return (
    <>
      <SectionLabel>{t('sensors.list.latest')}</SectionLabel>
      <QueryState
        query={query}
        skeleton={<SensorSkeleton cardCount={2} />}
        isCompact
      >
        {([patient, sensors]) =>
          patient && <PatientSensors patient={patient} sensors={sensors} />
        }
      </QueryState>
    </>
  );
};

export default LatestReadings;

import { useState } from 'react';
import MemberPickerSheet from '@components/MemberPickerSheet';
import { usePatientList } from '@hooks/usePatientList';
import { isPatient } from '@utils/roles';
import PatientFilter from './PatientFilter';

/**
 * Scopes a list to `fixedPatientId`, or else to the user's choice in `controls`, which the screen
 * renders. `choosePatient` calls `onChoose(patientId)`, asking first if the scope is ambiguous.
 */
export const usePatientScope = ({ fixedPatientId, pickerTitle, onChoose }) => {
  const patients = usePatientList().data ?? [];
  const [filterId, setFilterId] = useState();
  const [isPicking, setIsPicking] = useState(false);
  const patientId = fixedPatientId ?? filterId;
  const onlyPatientId = patients.length === 1 ? patients[0].id : undefined;

  const choosePatient = () =>
    patientId || onlyPatientId
      ? onChoose(patientId ?? onlyPatientId)
      : setIsPicking(true);

  const selectPatient = patient => {
    setIsPicking(false);
    onChoose(patient.id);
  };

  const controls = (
    <>
      {!fixedPatientId && patients.length > 1 && (
        <PatientFilter
          patients={patients}
          value={filterId}
          onChange={setFilterId}
        />
      )}
      <MemberPickerSheet
        isVisible={isPicking}
        title={pickerTitle}
        filter={isPatient}
        onSelect={selectPatient}
        onClose={() => setIsPicking(false)}
      />
    </>
  );

  const getPatientName = id =>
    patients.find(patient => patient.id === id)?.displayName;

  return { patientId, choosePatient, getPatientName, controls };
};

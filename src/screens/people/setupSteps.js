import { isPatient } from '@utils/roles';
import { hasNeverConnected } from './memberList';

export const SETUP_STEPS = ['patient', 'screen', 'button', 'test', 'address'];

const getButtonStep = (patients, pushButtonId) => {
  const connectedPatient = patients.find(
    patient => !hasNeverConnected(patient),
  );

  if (!connectedPatient) {
    return {
      name: 'screen',
      routeName: 'InviteMember',
      params: { patientId: patients[0].id },
    };
  }
  if (!pushButtonId) {
    return {
      name: 'button',
      routeName: 'AddDevice',
      params: { patientId: connectedPatient.id, type: 'pushButton' },
    };
  }
  return {
    name: 'test',
    routeName: 'DeviceDetail',
    params: { deviceId: pushButtonId },
  };
};

/** Returns the next step and its route, or null once the group has a tested button and an address. */
export const getNextSetupStep = (
  members,
  { pushButtonId, testedPatientId },
) => {
  const patients = members.filter(isPatient);

  if (patients.length === 0) {
    return { name: 'patient', routeName: 'InviteMember' };
  }
  if (!testedPatientId) {
    return getButtonStep(patients, pushButtonId);
  }
  if (!patients.some(patient => patient.address)) {
    return {
      name: 'address',
      routeName: 'Patient',
      params: { patientId: testedPatientId },
    };
  }
  return null;
};

import { isPatient } from '@utils/roles';
import { hasNeverConnected } from './memberList';

export const SETUP_STEPS = ['patient', 'screen', 'button', 'test', 'address'];

// Pairing a Bluetooth button takes a press, which already proves that it works.
const isTestedButton = device => device.testedAt || device.type === 'btButton';

const getButtonStep = (patients, devices) => {
  const connectedPatient = patients.find(
    patient => !hasNeverConnected(patient),
  );
  const button = devices.find(device => device.type === 'pushButton');

  if (!connectedPatient) {
    return {
      name: 'screen',
      routeName: 'InviteMember',
      params: { patientId: patients[0].id },
    };
  }
  if (!button) {
    return {
      name: 'button',
      routeName: 'AddDevice',
      params: { patientId: connectedPatient.id, type: 'pushButton' },
    };
  }
  return {
    name: 'test',
    routeName: 'DeviceDetail',
    params: { deviceId: button.id },
  };
};

/** Returns the next step and its route, or null once the group has a tested button and an address. */
export const getNextSetupStep = (members, devices) => {
  const patients = members.filter(isPatient);
  const testedButton = devices.find(isTestedButton);

  if (patients.length === 0) {
    return { name: 'patient', routeName: 'InviteMember' };
  }
  if (!testedButton) {
    return getButtonStep(patients, devices);
  }
  if (!patients.some(patient => patient.address)) {
    return {
      name: 'address',
      routeName: 'Patient',
      params: { patientId: testedButton.patientId },
    };
  }
  return null;
};

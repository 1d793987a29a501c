import { isPatient } from '@utils/roles';
import { hasNeverConnected } from './memberList';

export const SETUP_STEPS = ['patient', 'screen', 'button', 'test'];

/** Returns the next step towards a tested emergency button and its route, or null once there is one. */
export const getNextSetupStep = (members, devices) => {
  // Pairing a Bluetooth button takes a press, which already proves that it works.
  if (devices.some(device => device.testedAt || device.type === 'btButton')) {
    return null;
  }
  const patients = members.filter(isPatient);
  const connectedPatient = patients.find(
    patient => !hasNeverConnected(patient),
  );
  const button = devices.find(device => device.type === 'pushButton');

  if (patients.length === 0) {
    return { name: 'patient', routeName: 'InviteMember' };
  }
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

import { Linking } from 'react-native';
import { fetchMember } from '@api/services/members';
import { buildPhoneUrl } from '@utils/urls';

/** Resolves to true if the patient is offline and the dialer opened with their number. */
const dialIfOffline = async patientId => {
  try {
    // The cached presence dates from when the app was last open.
    const patient = await fetchMember(patientId);
    if (patient?.presence !== 'offline' || !patient.phoneNumber) {
      return false;
    }
    await Linking.openURL(buildPhoneUrl(patient.phoneNumber));
    return true;
  } catch {
    // After a failed request, or without a dialer, the video call may still work.
    return false;
  }
};

/**
 * Acknowledges the alert, then calls its patient: by phone if they are offline, and otherwise by
 * video. A push does not carry the patient's presence, so this reads it at the time of the press.
 */
export const callBackByVideoOrPhone = async (controllers, nurseCallId) => {
  const alert = await controllers.alert.acknowledgeAlert(nurseCallId);
  if (alert && !(await dialIfOffline(alert.patientId))) {
    await controllers.call.startCall([alert.patientId]);
  }
};

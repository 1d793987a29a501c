import axios from 'axios';
import demoGroup from '../demoGroup.json';

const createClient = token =>
  axios.create({ headers: { Authorization: `Bearer ${token}` } });

async function logIn(credentials, device) {
  const response = await axios.post('/auth/login', {
    ...credentials,
    device,
  });
  return response.data;
}

function logInAsStaff(key, device) {
  const { email } = demoGroup.staff[key];
  return logIn({ email, password: demoGroup.password }, device);
}

/** A session that an earlier browser profile left behind would be reported as an offline device. */
async function revokeAbandonedSessions(adminClient, patientId, deviceName) {
  const { data: cameras } = await adminClient.get('/cameras');
  const abandonedCameras = cameras.filter(
    camera =>
      camera.member.id === patientId &&
      camera.deviceName === deviceName &&
      !camera.isOnline,
  );
  await Promise.all(
    abandonedCameras.map(({ id }) => adminClient.delete(`/sessions/${id}`)),
  );
}

/** A patient's code works once, so the admin signs in briefly to issue a new one. */
async function logInAsPatient(key, device) {
  const { displayName, isMonitored } = demoGroup.patients[key];
  const admin = await logInAsStaff(demoGroup.admin, {
    name: 'Preview',
    kind: 'phone',
    platform: 'android',
  });
  const adminClient = createClient(admin.token);
  const { data: members } = await adminClient.get('/members');
  const patient = members.find(member => member.displayName === displayName);
  await revokeAbandonedSessions(adminClient, patient.id, device.name);
  const { data: invite } = await adminClient.post('/invites', {
    role: 'patient',
    patientId: patient.id,
  });
  const login = await logIn({ code: invite.code }, device);
  if (isMonitored) {
    await adminClient.put(`/cameras/${login.sessionId}`, { isEnabled: true });
  }
  await adminClient.post('/auth/logout');
  return login;
}

/** Returns the login reply for a key of dev/demoGroup.json. */
export async function logInAsDemoMember(key, device) {
  return key in demoGroup.staff
    ? logInAsStaff(key, device)
    : logInAsPatient(key, device);
}

export async function isTokenValid(token) {
  if (!token) {
    return false;
  }
  const response = await createClient(token).get('/auth/me', {
    validateStatus: status => [200, 401].includes(status),
  });
  return response.status === 200;
}

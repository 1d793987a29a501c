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

/** A patient's code works once, so the admin signs in briefly to issue a new one. */
async function createPatientCode(key) {
  const admin = await logInAsStaff(demoGroup.admin, {
    name: 'Preview',
    kind: 'phone',
    platform: 'android',
  });
  const client = createClient(admin.token);
  const { data: members } = await client.get('/members');
  const patient = members.find(
    ({ displayName }) => displayName === demoGroup.patients[key].displayName,
  );
  const { data: invite } = await client.post('/invites', {
    role: 'patient',
    patientId: patient.id,
  });
  await client.post('/auth/logout');
  return invite.code;
}

/** Returns the login reply for a key of dev/demoGroup.json. */
export async function logInAsDemoMember(key, device) {
  return key in demoGroup.staff
    ? logInAsStaff(key, device)
    : logIn({ code: await createPatientCode(key) }, device);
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

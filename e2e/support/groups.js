import { randomUUID } from 'node:crypto';
import { createApiClient } from './api';
import { DEVICE_NAMES } from './devices';

const PASSWORD = 'end-to-end-password';

const anonymousApi = createApiClient();

function describeDevice({
  kind = 'phone',
  name = DEVICE_NAMES[kind],
  platform = 'android',
} = {}) {
  return { kind, name, platform };
}

/** A member as signed in on one device. `session` is the login reply. */
function createUser(session) {
  return {
    id: session.member.id,
    displayName: session.member.displayName,
    email: session.account?.email,
    password: PASSWORD,
    session,
    api: createApiClient(session.token),
  };
}

async function signUp(displayName, language) {
  const { token } = await anonymousApi.post('/auth/signup', {
    email: `staff-${randomUUID().slice(0, 8)}@example.org`,
    password: PASSWORD,
    displayName,
    language,
    device: describeDevice(),
  });
  return createApiClient(token);
}

async function addStaff(admin, displayName, language) {
  const role = 'staff';
  const { code } = await admin.api.post('/invites', { role });
  const api = await signUp(displayName, language);
  const { groupId } = admin.session.member;
  return createUser(await api.post(`/groups/${groupId}/join`, { code, role }));
}

/** `patient` is `{ displayName }` for a new patient, or `{ patientId }` for another device. */
async function signInPatientDevice(admin, patient, device) {
  const { code } = await admin.api.post('/invites', {
    role: 'patient',
    ...patient,
  });
  const session = await anonymousApi.post('/auth/login', {
    code,
    device: describeDevice(device),
  });
  return { ...createUser(session), admin };
}

/** Creates a group through the API. Staff get a phone session; patients get one on `patientDevice`. */
export async function createGroup({
  names,
  language,
  staffCount = 1,
  patientCount = 1,
  patientDevice = { kind: 'tv' },
}) {
  const adminApi = await signUp(names.staff[0], language);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const admin = createUser(
    await adminApi.post('/groups', { name: names.group, timeZone }),
  );

  const staff = [admin];
  for (let index = 1; index < staffCount; index++) {
    const displayName = names.staff[index] ?? `Staff ${index + 1}`;
    staff.push(await addStaff(admin, displayName, language));
  }
  const patients = [];
  for (let index = 0; index < patientCount; index++) {
    const displayName = names.patients[index] ?? `Patient ${index + 1}`;
    patients.push(
      await signInPatientDevice(admin, { displayName }, patientDevice),
    );
  }
  return { groupId: admin.session.member.groupId, admin, staff, patients };
}

/** Signs `user` in on another device: `{ kind, name, platform }`, an Android phone by default. */
export async function addSession(user, device) {
  if (!user.email) {
    return signInPatientDevice(user.admin, { patientId: user.id }, device);
  }
  const { email, password } = user;
  return createUser(
    await anonymousApi.post('/auth/login', {
      email,
      password,
      device: describeDevice(device),
    }),
  );
}

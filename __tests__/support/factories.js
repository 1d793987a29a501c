let sequenceNumber = 0;

export const buildId = prefix => `${prefix}-${++sequenceNumber}`;

export const buildGroup = overrides => ({
  id: 'group-1',
  name: 'Maple Home Care',
  timeZone: 'UTC',
  phoneNumber: '',
  conferenceUrl: '',
  createdAt: '2027-01-01T00:00:00Z',
  ...overrides,
});

export const buildStaff = overrides => ({
  id: buildId('member'),
  groupId: 'group-1',
  role: 'staff',
  isAdmin: false,
  displayName: 'Maria Lopez',
  avatarId: null,
  avatarUrl: null,
  clockStyle: 'digitalDate',
  ringtoneId: null,
  address: '',
  phoneNumber: '',
  entryNotes: '',
  presence: 'online',
  status: 'idle',
  lastSeenAt: null,
  missedAt: null,
  lastSpokeAt: null,
  callPartnerIds: [],
  ...overrides,
});

export const buildAdmin = overrides =>
  buildStaff({ isAdmin: true, ...overrides });

export const buildPatient = overrides =>
  buildStaff({ role: 'patient', displayName: 'Haru Sato', ...overrides });

const buildAccount = overrides => ({
  id: buildId('account'),
  email: 'maria@example.com',
  displayName: 'Maria Lopez',
  language: 'en',
  isEmailConfirmed: true,
  ...overrides,
});

export const buildSession = (member, overrides) => ({
  token: 'test-token',
  sessionId: 'session-1',
  member,
  account: member?.role === 'patient' ? null : buildAccount(),
  ...overrides,
});

export const buildPage = (items, nextCursor = null) => ({ items, nextCursor });

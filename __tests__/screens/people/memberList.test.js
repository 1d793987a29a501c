import {
  buildMemberListItems,
  describeMember,
} from '@screens/people/memberList';
import { buildAdmin, buildPatient, buildStaff } from '../../support/factories';

const listLabels = (members, alertedIds = []) =>
  buildMemberListItems(members, new Set(alertedIds)).map(
    item => item.member?.displayName ?? `[${item.role}]`,
  );

describe('order', () => {
  test('patients come before staff, each by name', () => {
    const members = [
      buildStaff({ displayName: 'Ann' }),
      buildPatient({ displayName: 'Room 10' }),
      buildPatient({ displayName: 'room 2' }),
    ];

    expect(listLabels(members)).toEqual([
      '[patient]',
      'room 2',
      'Room 10',
      '[staff]',
      'Ann',
    ]);
  });

  test('more urgent statuses come first', () => {
    const members = [
      buildPatient({ displayName: 'offline', presence: 'offline' }),
      ...['idle', 'held', 'inCall', 'missed', 'ringing'].map(status =>
        buildPatient({ displayName: status, status }),
      ),
    ];

    expect(listLabels(members)).toEqual([
      '[patient]',
      'ringing',
      'missed',
      'inCall',
      'held',
      'idle',
      'offline',
    ]);
  });

  test('a missed call stays urgent after its member goes offline', () => {
    const members = [
      buildPatient({ displayName: 'Ann' }),
      buildPatient({
        displayName: 'Zoe',
        status: 'missed',
        presence: 'offline',
      }),
    ];

    expect(listLabels(members)).toEqual(['[patient]', 'Zoe', 'Ann']);
  });

  test('an open alert outranks every status', () => {
    const alerted = buildPatient({ displayName: 'Zoe', presence: 'offline' });
    const ringing = buildPatient({ displayName: 'Ann', status: 'ringing' });

    expect(listLabels([ringing, alerted], [alerted.id])).toEqual([
      '[patient]',
      'Zoe',
      'Ann',
    ]);
  });
});

describe('subtitle', () => {
  const NOW = '2027-01-09T10:00:00';
  const maria = buildAdmin();

  test.each([
    [
      'Patient · called 9:40 AM',
      buildPatient({ status: 'missed', missedAt: '2027-01-09T09:40:00' }),
    ],
    [
      'Patient · with Maria',
      buildPatient({
        status: 'inCall',
        callPartnerIds: [maria.id, 'removed-member'],
      }),
    ],
    [
      'Patient · spoke at 8:15 AM',
      buildPatient({ lastSpokeAt: '2027-01-09T08:15:00' }),
    ],
    [
      'Patient · spoke 3 days ago',
      buildPatient({ lastSpokeAt: '2027-01-06T08:15:00' }),
    ],
    [
      'Patient · seen 2 h ago',
      buildPatient({ presence: 'offline', lastSeenAt: '2027-01-09T08:00:00' }),
    ],
    ['Patient · no device yet', buildPatient({ presence: 'offline' })],
    ['Staff · admin', maria],
    ['Staff', buildStaff()],
  ])('%s', (expected, member) => {
    expect(describeMember(member, new Map([[maria.id, maria]]), NOW)).toBe(
      expected,
    );
  });
});

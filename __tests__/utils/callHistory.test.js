import {
  formatCallSummary,
  formatCallTitle,
  getGroupTime,
} from '@utils/callHistory';
import { formatDay } from '@utils/time';
import { buildPatient, buildStaff } from '../support/factories';
import { buildCallRecord } from '../support/historyFactories';

const viewer = buildStaff();
const ken = buildStaff({ displayName: 'Ken Sato' });
const haru = buildPatient();
const edith = buildPatient({ displayName: 'Edith Moore' });

test.each([
  ['Haru Sato', 'From you · 12 min', buildCallRecord(viewer, [haru])],
  ['Ken Sato', 'To you · 12 min', buildCallRecord(ken, [viewer])],
  ['Haru and Edith', 'From Ken · 12 min', buildCallRecord(ken, [haru, edith])],
  [
    'Haru Sato',
    'From Ken · declined',
    buildCallRecord(ken, [haru], { state: 'rejected' }),
  ],
  [
    'Haru Sato',
    'From Ken · connection failed',
    buildCallRecord(ken, [haru], { endReason: 'mediaFailed' }),
  ],
  [
    'Haru Sato',
    'From Ken · in progress',
    buildCallRecord(ken, [haru], { state: 'ringing', endedAt: null }),
  ],
  [
    'Haru Sato',
    'To all staff · missed',
    buildCallRecord(haru, [], { state: 'missed' }),
  ],
  ['Haru Sato', 'To all staff · Ken · 12 min', buildCallRecord(haru, [ken])],
  [
    'Haru Sato',
    'Emergency · Ken in 6 s',
    buildCallRecord(haru, [ken], { nurseCallId: 'alert-1' }),
  ],
])('a call reads "%s", "%s"', (expectedTitle, expectedSummary, call) => {
  expect(formatCallTitle(call, viewer.id)).toBe(expectedTitle);
  expect(formatCallSummary(call, viewer.id)).toBe(expectedSummary);
});

test.each([
  ['2020-06-02T00:30+14:00', '2020-06-02T00:45+14:00', 840, 'Today'],
  ['2020-06-01T23:30-11:00', '2020-06-01T23:45-11:00', -660, 'Today'],
  ['2020-06-01T23:30+09:00', '2020-06-02T00:15+09:00', 540, 'Yesterday'],
])(
  '%s seen at %s with offset %d is %s',
  (timestamp, now, utcOffsetMinutes, expected) => {
    expect(
      formatDay(getGroupTime({ utcOffsetMinutes }, timestamp), Date.parse(now)),
    ).toBe(expected);
  },
);

import { setUpClosedApp } from '../../support/push';
import { dispatchSocketEvent } from '../../support/stubSocket';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

const { listRinging } = setUpClosedApp({ platform: 'ios' });

const emitAlert = async overrides => {
  dispatchSocketEvent('nurse:event', {
    id: 'alert-1',
    kind: 'nurseCall',
    state: 'open',
    isEscalated: true,
    patientName: 'Haru Sato',
    sourceLabel: 'Bedside',
    pressedAt: '2027-01-01T00:00:00Z',
    recipients: ['staff-1'],
    ...overrides,
  });
  await jest.advanceTimersByTimeAsync(0);
};

it('notifies an iPhone in the background', async () => {
  await emitAlert();

  expect(listRinging()).toMatchObject([{ title: 'Nurse call from Haru Sato' }]);
});

it('ignores an alert that is routed to others', async () => {
  await emitAlert({ recipients: ['staff-2'] });

  expect(listRinging()).toEqual([]);
});

it('stops once the alert is acknowledged', async () => {
  await emitAlert();
  await emitAlert({
    state: 'acknowledged',
    isEscalated: false,
    ackByName: 'Ken Sato',
  });

  expect(listRinging()).toEqual([]);
});

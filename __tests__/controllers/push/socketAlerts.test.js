import { createAlertController } from '@controllers/alert';
import { buildAcknowledgedAlert, buildAlert } from '../../support/alerts';
import { setUpClosedApp } from '../../support/push';
import { dispatchSocketEvent } from '../../support/stubSocket';

jest.mock('@api/socket', () => require('../../support/stubSocket'));

const { listRinging, notifications } = setUpClosedApp({ platform: 'ios' });
const alertController = createAlertController({});
const alert = buildAlert({ kind: 'nurseCall' });

beforeEach(() => alertController.start());

afterEach(() => alertController.stop());

const emitEvent = async (event, payload) => {
  dispatchSocketEvent(event, payload);
  await jest.advanceTimersByTimeAsync(0);
};

const emitAlert = nurseCall => emitEvent('nurse:event', nurseCall);

const emitState = nurseCalls =>
  emitEvent('nurse:state', {
    nurseCalls,
    serverTime: new Date().toISOString(),
  });

it('notifies an iPhone in the background', async () => {
  await emitAlert(alert);

  expect(listRinging()).toMatchObject([{ title: 'Nurse call from Haru Sato' }]);
});

it('ignores an alert that is routed to others', async () => {
  await emitAlert({ ...alert, recipients: ['staff-2'] });

  expect(listRinging()).toEqual([]);
});

it('stops once the alert is acknowledged', async () => {
  await emitAlert(alert);
  await emitAlert(buildAcknowledgedAlert(alert, { isEscalated: false }));

  expect(listRinging()).toEqual([]);
});

it('rings for an alert that opened while the socket was down', async () => {
  await emitState([alert]);

  expect(listRinging()).toHaveLength(1);
});

it('removes an alert that was closed while the socket was down', async () => {
  await emitAlert(alert);

  await emitState([]);

  expect(notifications.listDisplayed()).toEqual([]);
});

it('rings again for the next round', async () => {
  await emitAlert(alert);
  await notifications.cancelAll();

  await emitAlert({ ...alert, version: 2, alertCount: 2 });

  expect(listRinging()).toHaveLength(1);
});

it('does not ring again for a press that is only counted', async () => {
  await emitAlert(alert);
  await notifications.cancelAll();

  await emitAlert({ ...alert, version: 2, pressCount: 2 });

  expect(listRinging()).toEqual([]);
});

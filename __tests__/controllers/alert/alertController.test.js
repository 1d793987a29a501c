import { subscribeToEvent } from '@api/socket';
import { createAlertController } from '@controllers/alert';
import { selectOpenAlerts, useAlertStore } from '@store/alertStore';
import { setSession } from '@store/sessionStore';
import { useToastStore } from '@store/toastStore';
import {
  buildAcknowledgedAlert,
  buildAlert,
  buildClosedAlert,
} from '../../support/alerts';
import { buildSession, buildStaff } from '../../support/factories';
import { refuseWith, stubApi } from '../../support/stubApi';

jest.mock('@api/socket');

const alert = buildAlert();
const ACKNOWLEDGE_ROUTE = `POST /nurse-calls/${alert.id}/acknowledge`;
const handlers = {};
let controller;
let call;

const getOpenAlerts = () => selectOpenAlerts(useAlertStore.getState());
const getToast = () => useToastStore.getState().toast;

beforeEach(() => {
  subscribeToEvent.mockImplementation((event, handler) => {
    handlers[event] = handler;
    return () => delete handlers[event];
  });
  setSession(buildSession(buildStaff({ id: 'staff-1' })));
  call = { startCall: jest.fn(), dismissOutcome: jest.fn() };
  controller = createAlertController({ controllers: { call } });
  controller.start();
  handlers['nurse:event'](alert);
});

afterEach(() => controller.stop());

test('a stale event does not reopen an acknowledged alert', () => {
  handlers['nurse:event'](buildAcknowledgedAlert(alert));
  handlers['nurse:event'](alert);

  expect(getOpenAlerts()).toEqual([]);
});

test('the state on reconnect replaces what changed while offline', () => {
  const missedAlert = buildAlert();

  handlers['nurse:state']({
    nurseCalls: [missedAlert],
    serverTime: new Date().toISOString(),
  });

  expect(getOpenAlerts()).toEqual([missedAlert]);
});

test('a state that was read before the user’s acknowledgement does not reopen the alert', async () => {
  stubApi({
    [ACKNOWLEDGE_ROUTE]: buildAcknowledgedAlert(alert, { ackBy: 'staff-1' }),
  });
  await controller.acknowledgeAlert(alert.id);

  handlers['nurse:state']({
    nurseCalls: [alert],
    serverTime: new Date().toISOString(),
  });

  expect(getOpenAlerts()).toEqual([]);
});

test('an emergency sorts before an older nurse call', () => {
  const nurseCall = buildAlert({
    kind: 'nurseCall',
    pressedAt: '2020-01-01T00:00:00Z',
  });

  handlers['nurse:event'](nurseCall);

  expect(getOpenAlerts()).toEqual([alert, nurseCall]);
});

test('a colleague’s acknowledgement is announced by name', () => {
  handlers['nurse:event'](buildAcknowledgedAlert(alert));

  expect(getToast().message).toBe('Ken Sato is responding to Haru Sato');
});

test('the user’s own acknowledgement is not announced', () => {
  handlers['nurse:event'](buildAcknowledgedAlert(alert, { ackBy: 'staff-1' }));

  expect(getToast()).toBeNull();
});

test('calling back acknowledges the alert and calls its patient', async () => {
  stubApi({
    [ACKNOWLEDGE_ROUTE]: buildAcknowledgedAlert(alert, { ackBy: 'staff-1' }),
  });

  await controller.callPatientBack(alert.id);

  expect(getOpenAlerts()).toEqual([]);
  expect(call.startCall).toHaveBeenCalledWith([alert.patientId]);
});

test('acknowledging closes an "away" screen, which would hide the address', async () => {
  stubApi({ [ACKNOWLEDGE_ROUTE]: buildAcknowledgedAlert(alert) });

  await controller.acknowledgeAlert(alert.id);

  expect(call.dismissOutcome).toHaveBeenCalled();
});

test('a long connection keeps the open alert and only the newest closed ones', () => {
  const closedAlerts = Array.from({ length: 100 }, (_, index) =>
    buildClosedAlert(buildAlert(), { closedAt: new Date(index).toISOString() }),
  );

  closedAlerts.forEach(handlers['nurse:event']);

  expect(Object.values(useAlertStore.getState().alertsById)).toEqual([
    alert,
    ...closedAlerts.slice(-20),
  ]);
});

test('a failed acknowledgement is shown and leaves the alert open', async () => {
  stubApi({ [ACKNOWLEDGE_ROUTE]: refuseWith(503, 'unavailable') });

  await controller.acknowledgeAlert(alert.id);

  expect(getToast().tone).toBe('danger');
  expect(getOpenAlerts()).toEqual([alert]);
});

test('signing out clears the alerts', () => {
  controller.stop();

  expect(getOpenAlerts()).toEqual([]);
});

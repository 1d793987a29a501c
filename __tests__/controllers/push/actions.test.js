import { getRuntime } from '@controllers/runtime';
import { navigateTo } from '@utils/navigation';
import {
  buildAlertMessage,
  buildCallMessage,
  openApp,
  setUpClosedApp,
} from '../../support/push';
import { stubApi } from '../../support/stubApi';

jest.mock('@utils/navigation');
jest.mock('@controllers/runtime', () => ({
  ...jest.requireActual('@controllers/runtime'),
  getRuntime: jest.fn(),
}));

const { listRinging, notifications, pushGateway } = setUpClosedApp();
const controllers = {
  call: { answerCall: jest.fn() },
  alert: { acknowledgeAlert: jest.fn(), callPatientBack: jest.fn() },
};

const deliverAndPress = async (message, actionId) => {
  await pushGateway.deliverMessage(message);
  await notifications.pressAction(notifications.listDisplayed()[0], actionId);
};

beforeEach(() => {
  getRuntime
    .mockReset()
    .mockReturnValue({ controllers, ready: Promise.resolve() });
});

it('answers the call', async () => {
  await deliverAndPress(buildCallMessage(), 'answer');

  expect(controllers.call.answerCall).toHaveBeenCalledWith('call-1');
});

it('declines over HTTP without starting the socket', async () => {
  const requests = stubApi({ 'POST /calls/call-1/reject': {} });

  await deliverAndPress(buildCallMessage(), 'decline');

  expect(requests).toMatchObject([{ route: 'POST /calls/call-1/reject' }]);
  expect(getRuntime).not.toHaveBeenCalled();
});

it('acknowledges the alert', async () => {
  await deliverAndPress(buildAlertMessage(), 'acknowledge');

  expect(controllers.alert.acknowledgeAlert).toHaveBeenCalledWith('alert-1');
});

it('calls the patient back once the socket has connected', async () => {
  const press = deliverAndPress(buildAlertMessage(), 'callBack');
  await jest.advanceTimersByTimeAsync(1_000);
  expect(controllers.alert.callPatientBack).not.toHaveBeenCalled();

  openApp();
  await press;

  expect(controllers.alert.callPatientBack).toHaveBeenCalledWith('alert-1');
});

it('stops the sound, but keeps the alert until the server ends it', async () => {
  await deliverAndPress(buildAlertMessage(), 'acknowledge');

  expect(listRinging()).toEqual([]);
  expect(notifications.listDisplayed()).toMatchObject([
    { body: 'No one has responded yet' },
  ]);
});

it("opens an alert's page from its notification", async () => {
  await deliverAndPress(buildAlertMessage(), 'default');

  expect(navigateTo).toHaveBeenCalledWith('AlertDetail', {
    nurseCallId: 'alert-1',
  });
});

it('opens the history from a missed call', async () => {
  await deliverAndPress(
    buildCallMessage({ kind: 'callEnded', isMissed: true }),
    'default',
  );

  expect(navigateTo).toHaveBeenCalledWith('History');
});

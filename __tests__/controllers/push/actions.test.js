import { Linking } from 'react-native';
import { getRuntime } from '@controllers/runtime';
import { navigateTo } from '@utils/navigation';
import { buildPatient } from '../../support/factories';
import {
  buildAlertMessage,
  buildCallMessage,
  openApp,
  setUpClosedApp,
} from '../../support/push';
import { refuseWith, stubApi } from '../../support/stubApi';

jest.mock('@utils/navigation');
jest.mock('@controllers/runtime', () => ({
  ...jest.requireActual('@controllers/runtime'),
  getRuntime: jest.fn(),
}));

const { listRinging, notifications, pushGateway } = setUpClosedApp();
const controllers = {
  call: { answerCall: jest.fn(), startCall: jest.fn() },
  alert: { acknowledgeAlert: jest.fn() },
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

describe('Call back', () => {
  const stubPatient = fields =>
    stubApi({
      'GET /members': [
        buildPatient({
          id: 'patient-1',
          phoneNumber: '202 555 0117',
          ...fields,
        }),
      ],
    });

  const pressCallBack = async () => {
    const press = deliverAndPress(buildAlertMessage(), 'callBack');
    await jest.advanceTimersByTimeAsync(1_000);
    openApp();
    await press;
  };

  beforeEach(() => {
    Linking.openURL.mockReset();
    controllers.call.startCall.mockClear();
    controllers.alert.acknowledgeAlert
      .mockReset()
      .mockResolvedValue({ patientId: 'patient-1' });
  });

  it('calls an online patient once the socket has connected', async () => {
    stubPatient({ presence: 'idle' });
    const press = deliverAndPress(buildAlertMessage(), 'callBack');
    await jest.advanceTimersByTimeAsync(1_000);
    expect(controllers.call.startCall).not.toHaveBeenCalled();

    openApp();
    await press;

    expect(controllers.call.startCall).toHaveBeenCalledWith(['patient-1']);
  });

  it('acknowledges and dials an offline patient', async () => {
    stubPatient({ presence: 'offline' });

    await pressCallBack();

    expect(controllers.alert.acknowledgeAlert).toHaveBeenCalledWith('alert-1');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:2025550117');
    expect(controllers.call.startCall).not.toHaveBeenCalled();
  });

  it('tries a video call if an offline patient has no number', async () => {
    stubPatient({ presence: 'offline', phoneNumber: null });

    await pressCallBack();

    expect(controllers.call.startCall).toHaveBeenCalledWith(['patient-1']);
  });

  it('tries a video call if the device has no dialer', async () => {
    stubPatient({ presence: 'offline' });
    Linking.openURL.mockRejectedValue(new Error('No activity handles tel:.'));

    await pressCallBack();

    expect(controllers.call.startCall).toHaveBeenCalledWith(['patient-1']);
  });

  it('tries a video call if the presence request fails', async () => {
    stubApi({ 'GET /members': refuseWith(500, 'internal_server_error') });

    await pressCallBack();

    expect(controllers.call.startCall).toHaveBeenCalledWith(['patient-1']);
  });

  it('calls nobody if the acknowledgement fails', async () => {
    controllers.alert.acknowledgeAlert.mockResolvedValue(null);

    await pressCallBack();

    expect(controllers.call.startCall).not.toHaveBeenCalled();
  });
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

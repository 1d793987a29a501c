import { silenceAlerts, storeAlert } from '@store/alertStore';
import { useConnectionStore } from '@store/connectionStore';
import { clearSession, setSession } from '@store/sessionStore';
import { buildAlert } from '../../support/alerts';
import { buildPatient, buildSession } from '../../support/factories';
import {
  buildAlertMessage,
  buildCallMessage,
  buildMessage,
  openApp,
  setAppState,
  setUpClosedApp,
} from '../../support/push';

jest.mock('@utils/noticeText', () => ({
  formatNotice: () => ({ title: 'Low battery', body: 'Bedroom button' }),
}));

const { deviceInfo, listRinging, notifications, pushGateway, systemSettings } =
  setUpClosedApp();
const { deliverMessage } = pushGateway;

describe('a call with the app closed', () => {
  it('rings full-screen for 30 s', async () => {
    await deliverMessage(buildCallMessage());

    expect(listRinging()).toMatchObject([
      {
        title: 'Haru Sato',
        channel: 'calls',
        isFullScreen: true,
        ringDurationMs: 30_000,
      },
    ]);
  });

  it('uses the alarm channel for an emergency', async () => {
    await deliverMessage(buildCallMessage({ isEmergency: true }));

    expect(listRinging()).toMatchObject([{ channel: 'alerts' }]);
  });

  it('becomes a silent missed call when it is over', async () => {
    await deliverMessage(buildCallMessage());
    await deliverMessage(
      buildCallMessage({ kind: 'callEnded', isMissed: true }),
    );

    expect(notifications.listDisplayed()).toMatchObject([
      { body: 'Missed call', channel: 'updates' },
    ]);
  });

  it('leaves nothing when someone else answers', async () => {
    await deliverMessage(buildCallMessage());
    await deliverMessage(
      buildCallMessage({ kind: 'callEnded', isMissed: false }),
    );

    expect(notifications.listDisplayed()).toEqual([]);
  });

  it('never rings when its end arrives with it', async () => {
    await Promise.all([
      deliverMessage(buildCallMessage()),
      deliverMessage(buildCallMessage({ kind: 'callEnded', isMissed: true })),
    ]);

    expect(notifications.display.mock.calls).toMatchObject([
      [{ body: 'Missed call' }],
    ]);
  });

  it("opens the app on a patient's device", async () => {
    setSession(buildSession(buildPatient()));

    await deliverMessage(buildCallMessage());

    expect(systemSettings.openApp).toHaveBeenCalledTimes(1);
  });

  it('does not open the app on a staff phone', async () => {
    await deliverMessage(buildCallMessage());

    expect(systemSettings.openApp).not.toHaveBeenCalled();
  });
});

describe('an alert with the app closed', () => {
  it('rings, and leaves a lasting notification', async () => {
    await deliverMessage(buildAlertMessage());

    expect(notifications.listDisplayed()).toMatchObject([
      {
        title: 'Haru Sato needs help',
        channel: 'alerts',
        ringDurationMs: 30_000,
      },
      { title: 'Haru Sato needs help', channel: 'updates' },
    ]);
  });

  it('opens the app on a TV', async () => {
    deviceInfo.isTv = true;

    await deliverMessage(buildAlertMessage());

    expect(systemSettings.openApp).toHaveBeenCalledTimes(1);
  });

  it('rings however late it arrives', async () => {
    await deliverMessage({
      ...buildAlertMessage(),
      sentAt: '2020-01-01T00:00:00Z',
    });

    expect(listRinging()).toHaveLength(1);
  });

  it('stops ringing and names who responded', async () => {
    await deliverMessage(buildAlertMessage());
    await deliverMessage(
      buildAlertMessage({ kind: 'alertEnded', responderName: 'Ken Sato' }),
    );

    expect(notifications.listDisplayed()).toMatchObject([
      { body: 'Ken Sato responded', channel: 'updates' },
    ]);
  });

  it('rings after an earlier message failed', async () => {
    notifications.display.mockRejectedValueOnce(new Error('Display failed.'));
    await expect(deliverMessage(buildCallMessage())).rejects.toThrow(
      'Display failed.',
    );

    await deliverMessage(buildAlertMessage());

    expect(listRinging()).toHaveLength(1);
  });

  it('shows nothing on a signed-out device', async () => {
    clearSession();

    await deliverMessage(buildAlertMessage());

    expect(notifications.listDisplayed()).toEqual([]);
  });
});

describe('with the app open', () => {
  it('leaves the ringing to the app', async () => {
    openApp();

    await deliverMessage(buildCallMessage());

    expect(notifications.display).not.toHaveBeenCalled();
  });

  it('rings if the socket is down', async () => {
    setAppState('active');

    await deliverMessage(buildAlertMessage());

    expect(listRinging()).toHaveLength(1);
  });

  it('keeps a notification ringing until the socket connects', async () => {
    await deliverMessage(buildAlertMessage());

    setAppState('active');
    expect(listRinging()).toHaveLength(1);

    useConnectionStore.setState({ isConnected: true });
    expect(listRinging()).toEqual([]);
  });

  it('rings for the remaining time after the user leaves the app', async () => {
    openApp();
    await deliverMessage(buildAlertMessage());
    jest.advanceTimersByTime(10_000);

    setAppState('background');

    expect(listRinging()).toMatchObject([
      { ringDurationMs: 20_000, isFullScreen: false },
    ]);
  });

  it('does not ring when the user leaves after the 30 s', async () => {
    openApp();
    await deliverMessage(buildAlertMessage());
    jest.setSystemTime(Date.now() + 30_000);

    setAppState('background');

    expect(listRinging()).toEqual([]);
  });

  it('does not ring when the user leaves after silencing the alert', async () => {
    openApp();
    await deliverMessage(buildAlertMessage());
    silenceAlerts([buildAlert({ id: 'alert-1' })]);

    setAppState('background');

    expect(listRinging()).toEqual([]);
  });

  it('rings for the next round of a silenced alert', async () => {
    openApp();
    silenceAlerts([buildAlert({ id: 'alert-1' })]);
    setAppState('background');

    await deliverMessage(buildAlertMessage());
    storeAlert(buildAlert({ id: 'alert-1', alertCount: 2 }));

    expect(listRinging()).toHaveLength(1);
  });

  it('rings a test alert through the notification', async () => {
    openApp();

    await deliverMessage(buildMessage('test', { kind: 'test' }));

    expect(listRinging()).toMatchObject([
      { title: 'Test alert', channel: 'alerts' },
    ]);
  });
});

describe('a notice', () => {
  const buildNoticeMessage = () =>
    buildMessage('notice:1', { kind: 'notice', notice: {} });
  const getLastChannel = () => notifications.listDisplayed().at(-1).channel;

  it('chimes', async () => {
    await deliverMessage(buildNoticeMessage());

    expect(getLastChannel()).toBe('notices');
  });

  it('is silent during an alarm', async () => {
    await deliverMessage(buildAlertMessage());
    await deliverMessage(buildNoticeMessage());

    expect(getLastChannel()).toBe('updates');
  });

  it('is silent when it is replayed', async () => {
    await deliverMessage({
      ...buildNoticeMessage(),
      sentAt: '2020-01-01T00:00:00Z',
    });

    expect(getLastChannel()).toBe('updates');
  });
});

it('opens the app for a wake message', async () => {
  await deliverMessage(buildMessage('wake', { kind: 'wake' }));

  expect(systemSettings.openApp).toHaveBeenCalledTimes(1);
});

it('ignores an unknown kind', async () => {
  await deliverMessage(buildMessage('future', { kind: 'future' }));

  expect(notifications.listDisplayed()).toEqual([]);
});

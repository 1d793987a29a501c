import { AppState, Linking } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateCachedMembers } from '@api/services/members';
import AlertOverlay from '@screens/alerts/AlertOverlay';
import CallFrame from '@screens/call/components/CallFrame';
import { replaceAlerts, storeAlert } from '@store/alertStore';
import { resetCallStore, useCallStore } from '@store/callStore';
import { useConnectionStore } from '@store/connectionStore';
import { buildAcknowledgedAlert, buildAlert } from '../../support/alerts';
import { buildPatient, buildStaff } from '../../support/factories';
import { renderElement } from '../../support/render';

jest.useFakeTimers();

const JOINED_CALL = { id: 'call-1', state: 'active', isJoined: true };
const INCOMING_CALL = { id: 'call-2', state: 'ringing', isIncoming: true };
const patient = buildPatient({
  id: 'patient-1',
  address: '18 Alder Lane',
  phoneNumber: '+1 (202) 555-0117',
  entryNotes: 'Key safe by the back door',
});

const renderOverlay = async (...alerts) => {
  const controller = { acknowledgeAlert: jest.fn() };
  alerts.forEach(storeAlert);
  renderElement(
    <>
      <CallFrame />
      <AlertOverlay />
    </>,
    {
      member: buildStaff({ id: 'staff-1' }),
      api: { 'GET /members': [patient] },
      controllers: { alert: controller },
    },
  );
  await act(async () => {});
  return controller;
};

const queryFullScreenAlert = () => screen.queryByTestId('full-screen-alert');

beforeEach(() => {
  resetCallStore();
  AppState.currentState = 'active';
});

test('shows the patient, the source, why there is no call and how to get in', async () => {
  await renderOverlay(buildAlert({ pressCount: 3 }));

  for (const text of [
    'Haru Sato',
    'Bedroom button · 3 presses',
    'No one answered the call',
    patient.address,
    patient.entryNotes,
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByTestId('sound-alarm')).toHaveProp('isLooping', true);
});

test('measures the wait on the server’s clock', async () => {
  replaceAlerts({
    nurseCalls: [buildAlert({ pressedAt: '2030-01-01T09:00:00Z' })],
    serverTime: '2030-01-01T09:04:00Z',
  });

  await renderOverlay();

  expect(screen.getByText(/^Waiting 04:/)).toBeOnTheScreen();
});

test('dials the patient’s phone number', async () => {
  Linking.openURL.mockResolvedValue();
  await renderOverlay(buildAlert());

  fireEvent.press(await screen.findByText(patient.phoneNumber));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550117');
});

describe('phoning instead of calling back', () => {
  const findPhoneButton = () =>
    screen.findByRole('button', { name: 'Phone them' });
  const setPatientPresence = async presence => {
    await screen.findByText(patient.address);
    await act(() => updateCachedMembers([{ id: patient.id, presence }]));
  };

  test('dials an offline patient and acknowledges the alert', async () => {
    Linking.openURL.mockResolvedValue();
    const alert = buildAlert();
    const controller = await renderOverlay(alert);
    await setPatientPresence('offline');

    fireEvent.press(await findPhoneButton());

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+12025550117');
    await waitFor(() =>
      expect(controller.acknowledgeAlert).toHaveBeenCalledWith(alert.id),
    );
  });

  test('leaves the alert open if the device has no dialer', async () => {
    Linking.openURL.mockRejectedValue(new Error('No activity found'));
    const controller = await renderOverlay(buildAlert());
    await setPatientPresence('offline');

    fireEvent.press(await findPhoneButton());

    await screen.findByText('This device has no app that can open it.');
    expect(controller.acknowledgeAlert).not.toHaveBeenCalled();
  });

  test('is offered while this device is offline', async () => {
    await renderOverlay(buildAlert());

    act(() => useConnectionStore.setState({ hasNetwork: false }));

    expect(await findPhoneButton()).toBeOnTheScreen();
  });

  test('reverts to Call back when the patient is online again', async () => {
    await renderOverlay(buildAlert({ noCallReason: 'patientOffline' }));
    await setPatientPresence('offline');
    await findPhoneButton();

    await setPatientPresence('online');

    expect(
      await screen.findByRole('button', { name: 'Call back' }),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['its call is still ringing', { isEscalated: false, noCallReason: null }],
  ['it is routed to someone else', { recipients: ['staff-2'] }],
])('stays hidden if %s', async (_, overrides) => {
  await renderOverlay(buildAlert(overrides));

  expect(queryFullScreenAlert()).toBeNull();
});

test('leaves the sound to the notification while the app is in the background', async () => {
  AppState.currentState = 'background';

  await renderOverlay(buildAlert());

  expect(screen.queryByTestId('sound-alarm')).toBeNull();
});

test('a silenced alert returns with the next reminder', async () => {
  const alert = buildAlert();
  await renderOverlay(alert);

  fireEvent.press(screen.getByRole('button', { name: /Silence/ }));
  expect(queryFullScreenAlert()).toBeNull();
  act(() => storeAlert({ ...alert, version: 2, alertCount: 2 }));

  expect(queryFullScreenAlert()).toBeOnTheScreen();
});

test('a more urgent alert does not replace the one on screen', async () => {
  await renderOverlay(buildAlert({ kind: 'nurseCall' }));

  act(() => storeAlert(buildAlert({ patientName: 'Edith Moore' })));

  expect(screen.getByRole('heading', { name: 'Haru Sato' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Edith' })).toBeOnTheScreen();
});

test('acknowledges only the selected one of several alerts', async () => {
  const secondAlert = buildAlert({
    kind: 'nurseCall',
    patientName: 'Edith Moore',
  });
  const controller = await renderOverlay(buildAlert(), secondAlert);

  fireEvent.press(screen.getByRole('tab', { name: 'Edith' }));
  fireEvent.press(screen.getByRole('button', { name: 'Acknowledge' }));

  await waitFor(() =>
    expect(controller.acknowledgeAlert.mock.calls).toEqual([[secondAlert.id]]),
  );
});

test('during a call it is a banner, and the alarm plays once', async () => {
  useCallStore.setState({ calls: [JOINED_CALL] });

  await renderOverlay(buildAlert());

  expect(screen.getByText('Haru needs help')).toBeOnTheScreen();
  expect(queryFullScreenAlert()).toBeNull();
  expect(screen.getByTestId('sound-alarm')).toHaveProp('isLooping', false);
});

test('the call starts below the banner until the alert is acknowledged', async () => {
  const alert = buildAlert();
  useCallStore.setState({ calls: [JOINED_CALL] });
  await renderOverlay(alert);

  fireEvent(screen.getByTestId('in-call-alert'), 'layout', {
    nativeEvent: { layout: { height: 72 } },
  });
  expect(screen.getByTestId('call-frame')).toHaveStyle({ top: 72 });
  act(() => storeAlert(buildAcknowledgedAlert(alert)));

  expect(screen.getByTestId('call-frame')).toHaveStyle({ top: 0 });
});

test('an expanded banner collapses when another call rings', async () => {
  useCallStore.setState({ calls: [JOINED_CALL] });
  await renderOverlay(buildAlert());
  fireEvent.press(screen.getByText('Haru needs help'));
  expect(queryFullScreenAlert()).toBeOnTheScreen();

  act(() => useCallStore.setState({ calls: [JOINED_CALL, INCOMING_CALL] }));

  expect(queryFullScreenAlert()).toBeNull();
});

test('during a call, an alert that replaces another on reconnection sounds', async () => {
  useCallStore.setState({ calls: [JOINED_CALL] });
  await renderOverlay(buildAlert());
  const firstAlarm = screen.getByTestId('sound-alarm');

  act(() =>
    replaceAlerts({
      nurseCalls: [buildAlert()],
      serverTime: new Date().toISOString(),
    }),
  );

  expect(firstAlarm).not.toBeOnTheScreen();
  expect(screen.getByTestId('sound-alarm')).toBeOnTheScreen();
});

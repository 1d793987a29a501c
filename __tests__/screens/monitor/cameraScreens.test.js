import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import AccessLogScreen from '@screens/monitor/AccessLogScreen';
import MonitoringAdminScreen from '@screens/monitor/MonitoringAdminScreen';
import MonitorScreen from '@screens/monitor/MonitorScreen';
import { buildPatient, buildStaff } from '../../support/factories';
import { pressButton } from '../../support/pressButton';
import { renderScreen } from '../../support/render';
import { serveRoster } from '../../support/stubApi';

jest.useFakeTimers();

const patient = buildPatient();

const buildCamera = fields => ({
  id: 'camera',
  deviceName: 'Living room TV',
  deviceKind: 'tv',
  member: patient,
  isEnabled: true,
  isOnline: true,
  availability: 'available',
  liveViews: [],
  recording: null,
  ...fields,
});

test('a camera whose member is in a call cannot be watched', async () => {
  renderScreen(MonitorScreen, {
    api: {
      'GET /cameras': [buildCamera()],
      'GET /members': [{ ...patient, status: 'inCall' }],
    },
  });

  expect(await screen.findByText('In call')).toBeOnTheScreen();
  expect(screen.queryByText('Watch live')).toBeNull();
});

test('staff who are not admins are told to ask one', async () => {
  renderScreen(MonitorScreen, {
    member: buildStaff(),
    api: {
      'GET /cameras': [
        buildCamera({ isEnabled: false, availability: 'disabled' }),
      ],
      'GET /members': [patient],
    },
  });

  expect(await screen.findByText(/Ask an admin/)).toBeOnTheScreen();
  expect(screen.queryByText('Turn on')).toBeNull();
});

test('one member’s cameras name that member only once', async () => {
  renderScreen(MonitorScreen, {
    params: { memberId: patient.id },
    api: {
      'GET /cameras': [
        buildCamera(),
        buildCamera({
          id: 'tablet',
          deviceName: 'Tablet',
          availability: 'offline',
        }),
      ],
      'GET /members': [patient],
    },
  });
  await screen.findByText('Tablet');

  expect(await screen.findAllByText(patient.displayName)).toHaveLength(1);
});

describe('a long camera list', () => {
  const patients = Array.from({ length: 40 }, (_, index) =>
    buildPatient({ displayName: `Patient ${index}` }),
  );
  const renderCameras = () =>
    renderScreen(MonitorScreen, {
      api: {
        'GET /cameras': serveRoster(
          patients.map(member => buildCamera({ id: member.id, member })),
          ({ member }, { search }) => member.displayName.includes(search ?? ''),
        ),
        'GET /members': patients,
      },
    });

  test('is searched by name', async () => {
    renderCameras();

    fireEvent.changeText(
      await screen.findByPlaceholderText('Search by name'),
      '39',
    );

    expect(await screen.findByText('Patient 39')).toBeOnTheScreen();
    expect(screen.queryByText('Patient 0')).toBeNull();
  });

  test('has its set-up links as buttons, not as a section after the last page', async () => {
    const { navigations } = renderCameras();

    await pressButton('Camera mode');

    expect(navigations).toMatchObject([{ name: 'CameraMode' }]);
    expect(screen.queryByText('Set-up')).toBeNull();
  });
});

test('a shorter retention period is saved only after confirmation', async () => {
  const savePolicy = jest.fn(({ body }) => body);
  renderScreen(MonitoringAdminScreen, {
    api: {
      'GET /cameras': [],
      'GET /members': [],
      'GET /recording-retention': { retentionDays: null },
      'PUT /recording-retention': savePolicy,
    },
  });
  fireEvent.press(await screen.findByText('Keep recordings'));
  fireEvent.press(screen.getByText('7 days'));
  const confirmButton = await screen.findByText('Delete after 7 days');
  expect(savePolicy).not.toHaveBeenCalled();

  fireEvent.press(confirmButton);

  await waitFor(() =>
    expect(savePolicy).toHaveReturnedWith({ retentionDays: 7 }),
  );
});

test('the access log shows who watched which device, for how long, and why it ended', async () => {
  const startedAt = '2027-01-09T09:00:00Z';
  const entry = {
    id: 'entry',
    action: 'watched',
    memberName: 'Ken Sato',
    deviceMemberName: 'Haru Sato',
    deviceName: 'Living room TV',
    createdAt: startedAt,
    stream: {
      startedAt,
      endedAt: '2027-01-09T09:04:00Z',
      endReason: 'touched',
    },
  };

  renderScreen(AccessLogScreen, {
    api: { 'GET /camera-access-log': { items: [entry], nextCursor: null } },
  });

  expect(await screen.findByText('Ken Sato watched')).toBeOnTheScreen();
  expect(screen.getByText('Haru Sato · Living room TV')).toBeOnTheScreen();
  expect(screen.getByText(/4 min · Stopped on the device$/)).toBeOnTheScreen();
});

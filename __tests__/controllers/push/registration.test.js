import { subscribeToEvent } from '@api/socket';
import {
  createPushController,
  REGISTRATION_RETRY_DELAY_MS,
} from '@controllers/push';
import { useConnectionStore } from '@store/connectionStore';
import { clearSession, setSession } from '@store/sessionStore';
import {
  buildPatient,
  buildSession,
  buildStaff,
} from '../../support/factories';
import { createFakeAdapters } from '../../support/fakes';
import { refuseWith, stubApi } from '../../support/stubApi';

jest.mock('@api/socket', () => ({ subscribeToEvent: jest.fn(() => () => {}) }));
jest.useFakeTimers();

afterEach(() => jest.clearAllTimers());

const TOKEN_REPLY = { pushToken: 'push-token' };

const startController = ({
  member = buildStaff(),
  reply = TOKEN_REPLY,
} = {}) => {
  const adapters = createFakeAdapters();
  const requests = stubApi({ 'PUT /push/registration': reply });
  const controller = createPushController({ adapters });
  setSession(buildSession(member));
  controller.start();
  const [, connectSocket] = subscribeToEvent.mock.lastCall;
  return { ...adapters, connectSocket, controller, requests };
};

it('starts the stream with the push token', async () => {
  const { connectSocket, pushGateway } = startController();

  await connectSocket();

  expect(pushGateway.registration).toEqual({
    streamUrl: '/push/stream',
    pushToken: 'push-token',
    opensAtBoot: false,
  });
});

it("makes a patient's device open the app after a power cut", async () => {
  const { connectSocket, pushGateway } = startController({
    member: buildPatient(),
  });

  await connectSocket();

  expect(pushGateway.registration.opensAtBoot).toBe(true);
});

it('reports the settings again only when they change', async () => {
  const { connectSocket, requests, systemSettings } = startController();

  await connectSocket();
  await connectSocket();
  systemSettings.wakeSettings.canNotify = false;
  await connectSocket();

  expect(requests.map(({ body }) => body.canNotify)).toEqual([true, false]);
});

it('retries a failed registration on the next connection', async () => {
  const reply = jest
    .fn(() => TOKEN_REPLY)
    .mockReturnValueOnce(refuseWith(503, 'unavailable'));
  const { connectSocket, pushGateway } = startController({ reply });

  await connectSocket();
  await connectSocket();

  expect(pushGateway.registration).toMatchObject(TOKEN_REPLY);
});

it('retries a failed registration while the socket stays connected', async () => {
  const reply = jest
    .fn()
    .mockReturnValueOnce(refuseWith(503, 'unavailable'))
    .mockReturnValue(TOKEN_REPLY);
  const { connectSocket, pushGateway } = startController({ reply });
  useConnectionStore.setState({ isConnected: true });
  await connectSocket();

  await jest.advanceTimersByTimeAsync(REGISTRATION_RETRY_DELAY_MS);

  expect(pushGateway.registration).toMatchObject(TOKEN_REPLY);
});

it('starts no stream if the member signed out during the request', async () => {
  const reply = () => {
    clearSession();
    return TOKEN_REPLY;
  };
  const { connectSocket, pushGateway } = startController({ reply });

  await connectSocket();

  expect(pushGateway.registration).toBeNull();
});

it('stops the stream and removes notifications at sign-out', async () => {
  const { connectSocket, controller, notifications, pushGateway } =
    startController();
  await connectSocket();
  await notifications.display({ id: 'alert:1' });

  controller.stop();

  expect(pushGateway.registration).toBeNull();
  expect(notifications.listDisplayed()).toEqual([]);
});

it('reports that a TV cannot notify unless it may open the app', async () => {
  const { connectSocket, deviceInfo, requests, systemSettings } =
    startController();
  deviceInfo.isTv = true;
  systemSettings.wakeSettings.canOpenFromBackground = false;

  await connectSocket();

  expect(requests).toMatchObject([{ body: { canNotify: false } }]);
});

import '../support/androidPlatform';
import { AppRegistry, NativeModules } from 'react-native';
import { pushGateway } from '../../src/platform/pushGateway';

const { KinbellPush } = NativeModules;

const runTask = (handler, message) => {
  const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation();
  pushGateway.onMessage(handler);
  const [, getTask] = registerTask.mock.lastCall;
  return getTask()({ json: JSON.stringify(message) });
};

beforeEach(() => jest.clearAllMocks());

it('starts the native stream', () => {
  pushGateway.register({
    streamUrl: '/push/stream',
    pushToken: 'token',
    opensAtBoot: true,
  });

  expect(KinbellPush.startStream).toHaveBeenCalledWith(
    '/push/stream',
    'token',
    true,
  );
});

it('stops the native stream', () => {
  pushGateway.unregister();

  expect(KinbellPush.stopStream).toHaveBeenCalled();
});

it('acknowledges a handled message', async () => {
  await runTask(async () => {}, { id: 7 });

  expect(KinbellPush.acknowledgeMessage).toHaveBeenCalledWith(7);
});

it('leaves a failed message for the server to replay', async () => {
  const handler = jest.fn().mockRejectedValue(new Error('Display failed.'));

  await expect(runTask(handler, { id: 7 })).rejects.toThrow('Display failed.');

  expect(KinbellPush.acknowledgeMessage).not.toHaveBeenCalled();
});

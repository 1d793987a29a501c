import { readKotlinFile } from '../support/androidPlatform';
import { loadEntryPoint } from '../support/entryPoint';
import { buildSession, buildStaff } from '../support/factories';
import { saveSession } from '../support/nativeLibraries';
import { notifeeModule } from '../support/notifeeModule';
import { buildAlertMessage } from '../support/push';

it('alarms from the saved session, without React and without a timer firing', async () => {
  jest.useFakeTimers();
  saveSession(buildSession(buildStaff()));
  const [, taskKey] = readKotlinFile('push/PushTaskService.kt').match(
    /taskKey = "(\w+)"/,
  );

  await loadEntryPoint().runHeadlessTask(taskKey, {
    json: JSON.stringify(buildAlertMessage()),
  });

  expect(notifeeModule.displayNotification.mock.calls[0][0]).toMatchObject({
    title: 'Haru Sato needs help',
    android: {
      channelId: 'alerts',
      fullScreenAction: { launchActivity: 'default' },
      loopSound: true,
      timeoutAfter: 30_000,
    },
  });
});

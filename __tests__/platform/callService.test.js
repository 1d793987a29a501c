import { readKotlinFile } from '../support/androidPlatform';
import { AppRegistry, NativeModules } from 'react-native';

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { callService } = require('../../src/platform/callService');
const [[registeredTaskKey]] = registerTask.mock.calls;

it("passes on Android's refusal to start the service", async () => {
  NativeModules.KinbellCallService.start.mockRejectedValue({
    code: 'call_service_refused',
  });

  await expect(callService.start()).rejects.toEqual({
    code: 'call_service_refused',
  });
});

it('stops the service', () => {
  callService.stop();

  expect(NativeModules.KinbellCallService.stop).toHaveBeenCalled();
});

it('registers the headless task that the native module starts', () => {
  expect(readKotlinFile('call/CallServiceModule.kt')).toContain(
    `taskKey = "${registeredTaskKey}"`,
  );
});

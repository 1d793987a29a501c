import '../support/androidPlatform';
import { NativeModules } from 'react-native';
import { callService } from '../../src/platform/callService';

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

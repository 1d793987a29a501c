import '../support/androidPlatform';
import { NativeModules } from 'react-native';
import { permissions } from '../../src/platform/permissions';
import { systemSettings } from '../../src/platform/systemSettings';

jest.mock('../../src/platform/permissions', () => ({
  permissions: require('../support/fakes/permissions').createFakePermissions(),
}));

beforeEach(() => jest.clearAllMocks());

it('asks for the battery exemption through its system dialog', async () => {
  await systemSettings.requestWakeSetting('isBatteryExempt');

  expect(NativeModules.KinbellSystemSettings.openSettings).toHaveBeenCalledWith(
    'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  );
});

it('does not open the settings after a notification prompt', async () => {
  permissions.statuses.notifications = 'denied';

  await systemSettings.requestWakeSetting('canNotify');

  expect(permissions.requestPermission).toHaveBeenCalledWith('notifications');
  expect(permissions.openSettings).not.toHaveBeenCalled();
});

it('opens the settings when the notification prompt is blocked', async () => {
  permissions.statuses.notifications = 'denied';
  permissions.requestPermission.mockResolvedValueOnce('blocked');

  await systemSettings.requestWakeSetting('canNotify');

  expect(permissions.openSettings).toHaveBeenCalled();
});

it('opens the settings when the permission is granted but a channel is silenced', async () => {
  permissions.statuses.notifications = 'granted';

  await systemSettings.requestWakeSetting('canNotify');

  expect(permissions.openSettings).toHaveBeenCalled();
});

import {
  check,
  PERMISSIONS,
  requestNotifications,
} from 'react-native-permissions';
import { permissions } from '../../src/platform/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test('the microphone is checked through the platform’s permission', async () => {
  check.mockResolvedValue('blocked');

  await expect(permissions.checkPermission('microphone')).resolves.toBe(
    'blocked',
  );
  expect(check).toHaveBeenCalledWith(PERMISSIONS.IOS.MICROPHONE);
});

test('limited notifications count as granted', async () => {
  requestNotifications.mockResolvedValue({ status: 'limited', settings: {} });

  await expect(permissions.requestPermission('notifications')).resolves.toBe(
    'granted',
  );
});

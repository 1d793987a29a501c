import {
  check,
  PERMISSIONS,
  request,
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

test('iOS has no headset permission', async () => {
  await expect(permissions.checkPermission('headset')).resolves.toBe(
    'unavailable',
  );
});

test('a request waits for the answer to the previous prompt', async () => {
  const events = [];
  requestNotifications.mockImplementation(async () => {
    await new Promise(resolve => setTimeout(resolve));
    events.push('notifications answered');
    return { status: 'granted' };
  });
  request.mockImplementation(async () => events.push('camera requested'));

  await Promise.all([
    permissions.requestPermission('notifications'),
    permissions.requestPermission('camera'),
  ]);

  expect(events).toEqual(['notifications answered', 'camera requested']);
});

test('a failed request does not block the next one', async () => {
  request
    .mockRejectedValueOnce(new Error('No Activity.'))
    .mockResolvedValueOnce('granted');
  await expect(permissions.requestPermission('camera')).rejects.toThrow(
    'No Activity.',
  );

  await expect(permissions.requestPermission('camera')).resolves.toBe(
    'granted',
  );
});

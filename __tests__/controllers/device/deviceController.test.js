import { subscribeToEvent } from '@api/socket';
import { createDeviceController } from '@controllers/device';
import { usePushStore } from '@store/pushStore';
import { useToastStore } from '@store/toastStore';

import { buildNotice } from '../../support/deviceFactories';
import { buildPatient } from '../../support/factories';

jest.mock('@api/socket');

const receiveNotice = ({ isOverLockScreen }) => {
  usePushStore.setState({ isOverLockScreen });
  createDeviceController().start();
  const handlerByEvent = Object.fromEntries(subscribeToEvent.mock.calls);
  handlerByEvent['notice:open'](buildNotice(buildPatient()));
};

test('a new notice is announced', () => {
  receiveNotice({ isOverLockScreen: false });

  expect(useToastStore.getState().toast.message).toBe(
    'Battery is low\nHaru Sato · Pendant',
  );
});

test('a notice is not shown over the lock screen', () => {
  receiveNotice({ isOverLockScreen: true });

  expect(useToastStore.getState().toast).toBeNull();
});

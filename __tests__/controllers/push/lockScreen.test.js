import { resetCallStore, useCallStore } from '@store/callStore';
import { usePushStore } from '@store/pushStore';
import {
  buildCallMessage,
  openApp,
  setAppState,
  setUpClosedApp,
} from '../../support/push';

const { pushGateway, systemSettings } = setUpClosedApp();

const isCoverShown = async () => {
  await jest.advanceTimersByTimeAsync(0);
  return usePushStore.getState().isOverLockScreen;
};

const ringLockedPhone = async () => {
  systemSettings.isLocked = true;
  await pushGateway.deliverMessage(buildCallMessage());
  openApp();
};

const endCall = () =>
  pushGateway.deliverMessage(buildCallMessage({ kind: 'callEnded' }));

afterEach(resetCallStore);

it('shows over the lock screen only while a push rings', async () => {
  expect(systemSettings.showsWhenLocked).toBe(false);

  await pushGateway.deliverMessage(buildCallMessage());
  expect(systemSettings.showsWhenLocked).toBe(true);

  await endCall();
  expect(systemSettings.showsWhenLocked).toBe(false);
});

it('stays over the lock screen for an answered call', async () => {
  await ringLockedPhone();
  useCallStore.setState({ calls: [{ id: 'call-1', isJoined: true }] });
  await endCall();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(systemSettings.showsWhenLocked).toBe(true);
});

it('returns to the lock screen when no end message arrives', async () => {
  await ringLockedPhone();

  await jest.advanceTimersByTimeAsync(34_000);

  expect(systemSettings.showsWhenLocked).toBe(false);
});

it('covers the other screens until the lock screen is back', async () => {
  await ringLockedPhone();
  await endCall();
  await jest.advanceTimersByTimeAsync(3_000);
  expect(await isCoverShown()).toBe(true);

  setAppState('background');
  expect(await isCoverShown()).toBe(false);
});

it('covers nothing on an unlocked phone', async () => {
  await pushGateway.deliverMessage(buildCallMessage());

  expect(await isCoverShown()).toBe(false);
});

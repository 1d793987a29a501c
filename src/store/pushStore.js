import { create } from 'zustand';
import { createPersistedStore } from './persistence';

export const usePushStore = create(() => ({
  /** Whether the server knows this device's current wake settings. */
  isRegistered: false,
  /** `{id, deadline, notification?}` of each push that is waking this device. */
  rings: [],
  isOverLockScreen: false,
  testReceivedAt: null,
}));

export const useIphoneNoticeStore = createPersistedStore('iphoneNotice', {
  isRead: false,
});

export const removeRing = id =>
  usePushStore.setState(({ rings }) => ({
    rings: rings.filter(ring => ring.id !== id),
  }));

export const storeRing = newRing =>
  usePushStore.setState(({ rings }) => ({
    rings: [...rings.filter(ring => ring.id !== newRing.id), newRing],
  }));

export const removeExpiredRings = () =>
  usePushStore.setState(({ rings }) => ({
    rings: rings.filter(ring => ring.deadline > Date.now()),
  }));

export const resetPushStore = () =>
  usePushStore.setState(usePushStore.getInitialState());

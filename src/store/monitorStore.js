import { create } from 'zustand';

export const useMonitorStore = create(() => ({
  /** The kind, 'live' or 'recording', of each stream that this device sends. */
  outgoingKinds: [],
  isCameraMode: false,
  isPreviewing: false,
  /** The state of `createLocalMedia`. */
  localMedia: {},
  /**
   * The camera that this device watches, or null: `{ streamId, cameraId, state, track }`.
   * `state` is 'connecting', 'connected', 'reconnecting', or 'ended' with `endReason` or `error`.
   */
  liveView: null,
}));

export const resetMonitorStore = () =>
  useMonitorStore.setState(useMonitorStore.getInitialState());

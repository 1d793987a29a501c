import { create } from 'zustand';

/** Changes on each touch of a screen or a sheet. */
export const useTouchStore = create(() => ({ lastTouchedAt: null }));

export const recordTouch = () =>
  useTouchStore.setState({ lastTouchedAt: Date.now() });

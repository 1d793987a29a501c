import { create } from 'zustand';

export const useSnapshotStore = create(() => ({
  snapshot: null,
  isCapturing: false,
}));

import { useEffect } from 'react';
import { useAdapters } from './useAdapters';

/** Keeps the screen on while the calling component is mounted. */
export const useWakeLock = () => {
  const { display } = useAdapters();
  useEffect(() => display.acquireWakeLock(), [display]);
};

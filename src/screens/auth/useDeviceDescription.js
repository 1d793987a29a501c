import { useAdapters } from '@hooks/useAdapters';

/** Returns the `device` field of a request that creates a session. */
export const useDeviceDescription = () => {
  const { name, isTv, platform } = useAdapters().deviceInfo;
  return { name, kind: isTv ? 'tv' : 'phone', platform };
};

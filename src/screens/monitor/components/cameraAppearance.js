export const AVAILABILITY_CHIPS = {
  available: { icon: 'check-circle', tone: 'success' },
  inCall: { icon: 'video', tone: 'primary' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  notInCameraMode: { icon: 'pause-circle', tone: 'held' },
  disabled: { icon: 'video-off-outline', tone: 'neutral' },
};

// A browser cannot tell input devices apart, so these keys stand for a shutter remote.
const REMOTE_KEYS = ['KeyB', 'AudioVolumeUp'];
const REMOTE_KEY_EVENT = {
  keyCode: 24,
  deviceId: 'stand-in-shutter-remote',
  deviceName: 'AB Shutter3',
};

export const createKeyEventsStandIn = () => {
  const state = { pairedDeviceId: null, isLearning: false };

  return {
    setPairedDevice: pairedDeviceId => Object.assign(state, { pairedDeviceId }),
    setLearning: isLearning => Object.assign(state, { isLearning }),
    subscribe: listener => {
      const handleKeyDown = event => {
        const isCaptured =
          state.isLearning ||
          state.pairedDeviceId === REMOTE_KEY_EVENT.deviceId;
        if (isCaptured && !event.repeat && REMOTE_KEYS.includes(event.code)) {
          event.preventDefault();
          listener(REMOTE_KEY_EVENT);
        }
      };
      window.addEventListener('keydown', handleKeyDown, true);
      return () => window.removeEventListener('keydown', handleKeyDown, true);
    },
  };
};

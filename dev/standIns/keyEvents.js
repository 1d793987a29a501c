// A browser cannot tell input devices apart, so these keys stand for a shutter remote.
const REMOTE_KEYS = ['KeyB', 'AudioVolumeUp'];
const REMOTE_KEY_EVENT = {
  keyCode: 24,
  deviceId: 'stand-in-shutter-remote',
  deviceName: 'AB Shutter3',
};

/** Android clicks only the view that received the key; a browser clicks whichever has focus afterwards. */
const preventClickAfterFocusChange = keyDown =>
  window.addEventListener(
    'keypress',
    keyPress => {
      if (
        keyPress.timeStamp === keyDown.timeStamp &&
        keyPress.target !== keyDown.target
      ) {
        keyPress.preventDefault();
      }
    },
    { capture: true, once: true },
  );

const subscribeToKeys = (isMatch, listener) => {
  const handleKeyDown = event => {
    if (!event.repeat && isMatch(event)) {
      preventClickAfterFocusChange(event);
      listener();
    }
  };
  window.addEventListener('keydown', handleKeyDown, true);
  return () => window.removeEventListener('keydown', handleKeyDown, true);
};

export const createKeyEventsStandIn = () => {
  const state = { pairedDeviceId: null, isLearning: false };

  const isCaptured = ({ code }) =>
    REMOTE_KEYS.includes(code) &&
    (state.isLearning || state.pairedDeviceId === REMOTE_KEY_EVENT.deviceId);

  return {
    setPairedDevice: pairedDeviceId => Object.assign(state, { pairedDeviceId }),
    setLearning: isLearning => Object.assign(state, { isLearning }),
    subscribe: listener =>
      subscribeToKeys(isCaptured, () => listener(REMOTE_KEY_EVENT)),
    subscribeToUncapturedKeys: listener =>
      subscribeToKeys(event => !isCaptured(event), listener),
  };
};

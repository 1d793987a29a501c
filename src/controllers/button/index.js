import {
  registerBluetoothButton,
  unregisterBluetoothButton,
} from '@api/services/bluetoothButton';
import { subscribeToEvent } from '@api/socket';
import { i18n } from '@i18n';
import {
  clearButtonStores,
  setChimePlaying,
  useButtonStore,
} from '@store/buttonStore';
import { MAX_NAME_LENGTH } from '@utils/forms';
import { createPressSender } from './pressSender';

// A shutter remote can send two keys for one press.
export const DEBOUNCE_MS = 1_000;
// A set-up screen that is left open must not swallow a real press.
export const CAPTURE_TIMEOUT_MS = 30_000;

const getPairedButton = () => useButtonStore.getState().pairedButton;

/** Any key of the paired device counts: someone on the floor cannot choose between its two keys. */
const isPairedKey = key => key.deviceId === getPairedButton()?.deviceId;

const convertToButton = ({ deviceId, deviceName, keyCode }) => ({
  deviceId,
  keyCode,
  label:
    deviceName.trim().slice(0, MAX_NAME_LENGTH) ||
    i18n.t('alerts.button.title'),
});

export const createButtonController = ({ adapters }) => {
  const { keyEvents } = adapters;
  const pressSender = createPressSender(adapters);
  let unsubscribers = [];
  let capture = null;
  let lastKeyTime = -Infinity;

  const setPairedButton = pairedButton => {
    useButtonStore.setState({ pairedButton });
    keyEvents.setPairedDevice(pairedButton?.deviceId ?? null);
  };

  const finishCapture = button => {
    if (capture) {
      clearTimeout(capture.timer);
      keyEvents.setLearning(false);
      capture.resolve(button);
      capture = null;
    }
  };

  const cancelCapture = () => finishCapture(null);

  /** Resolves to the next button pressed, which raises no emergency, or to null on timeout or cancellation. */
  const capturePress = ({ isLearning }) => {
    cancelCapture();
    keyEvents.setLearning(isLearning);
    return new Promise(resolve => {
      const timer = setTimeout(cancelCapture, CAPTURE_TIMEOUT_MS);
      capture = { isLearning, resolve, timer };
    });
  };

  const handleKeyDown = key => {
    const isAccepted = capture?.isLearning || isPairedKey(key);
    // The absolute value keeps the button working after the clock is set back.
    if (!isAccepted || Math.abs(Date.now() - lastKeyTime) < DEBOUNCE_MS) {
      return;
    }
    lastKeyTime = Date.now();
    setChimePlaying(true);
    if (capture) {
      finishCapture(convertToButton(key));
    } else {
      pressSender.sendPress(getPairedButton().label);
    }
  };

  return {
    capturePress,
    cancelCapture,

    async pairButton(button) {
      await registerBluetoothButton(button.label);
      setPairedButton(button);
    },

    async unpairButton() {
      await unregisterBluetoothButton();
      setPairedButton(null);
    },

    start() {
      unsubscribers = [
        keyEvents.subscribe(handleKeyDown),
        subscribeToEvent('connect', pressSender.sendPendingPress),
      ];
      setPairedButton(getPairedButton());
      pressSender.sendPendingPress();
    },

    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      cancelCapture();
      pressSender.stopRetrying();
      keyEvents.setPairedDevice(null);
      clearButtonStores();
    },
  };
};

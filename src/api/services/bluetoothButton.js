/** @import { BluetoothPress } from '../schema' */
import { apiClient } from '../client';

// A stalled request must not hold back the retry, or the notice that the press is not sent.
const PRESS_TIMEOUT_MS = 5_000;

export const registerBluetoothButton = label =>
  apiClient.put('/bluetooth-button', { label });

export const unregisterBluetoothButton = () =>
  apiClient.delete('/bluetooth-button');

/** @param {BluetoothPress} press */
export const sendBluetoothPress = press =>
  apiClient.post('/bluetooth-button/presses', press, {
    timeout: PRESS_TIMEOUT_MS,
  });

import uuid from 'react-native-uuid';
import { isConnectionError } from '@api/client';
import { sendBluetoothPress } from '@api/services/bluetoothButton';
import { reconnectNow, requestFastReconnect } from '@api/socket';
import { useButtonFeedbackStore, useButtonStore } from '@store/buttonStore';

export const RETRY_DELAY_MS = 2_000;

const getPendingPress = () => useButtonStore.getState().pendingPress;

/** Keeps a press in storage, and resends it under the same id, until the server confirms it. */
export const createPressSender = ({ crashReporter }) => {
  let isSending = false;
  let retryTimer;
  let releaseFastReconnect = null;

  const stopRetrying = () => {
    clearTimeout(retryTimer);
    releaseFastReconnect?.();
    releaseFastReconnect = null;
  };

  const handleSuccess = pressId => {
    if (getPendingPress()?.pressId !== pressId) {
      sendPendingPress();
      return;
    }
    useButtonStore.setState({ pendingPress: null });
    useButtonFeedbackStore.setState({ hasSendFailed: false });
    // The call starts once the socket is up, so it must not wait for the idle backoff.
    reconnectNow();
    stopRetrying();
  };

  const handleFailure = error => {
    const { hasSendFailed } = useButtonFeedbackStore.getState();
    if (!hasSendFailed && !isConnectionError(error)) {
      crashReporter.recordError(error);
    }
    // A sign-out during the request has already discarded the press.
    if (getPendingPress()) {
      useButtonFeedbackStore.setState({ hasSendFailed: true });
      retryTimer = setTimeout(sendPendingPress, RETRY_DELAY_MS);
    }
  };

  const sendPendingPress = async () => {
    if (isSending || !getPendingPress()) {
      return;
    }
    const { pressId, pressedAt, label } = getPendingPress();
    const delaySeconds = Math.max(
      0,
      Math.floor((Date.now() - pressedAt) / 1000),
    );
    isSending = true;
    clearTimeout(retryTimer);
    releaseFastReconnect ??= requestFastReconnect();
    await sendBluetoothPress({ pressId, label, delaySeconds })
      .finally(() => {
        isSending = false;
      })
      .then(() => handleSuccess(pressId), handleFailure);
  };

  /** Replaces the id of an unconfirmed press: the server may have stored it, and ignores a repeat. */
  const sendPress = label => {
    const pressedAt = getPendingPress()?.pressedAt ?? Date.now();
    useButtonStore.setState({
      pendingPress: { pressId: uuid.v4(), pressedAt, label },
    });
    return sendPendingPress();
  };

  return { sendPress, sendPendingPress, stopRetrying };
};

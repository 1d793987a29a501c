import { io } from 'socket.io-client';
import { useConnectionStore } from '@store/connectionStore';
import { useSessionStore } from '@store/sessionStore';
import { ApiError } from './ApiError';

const COMMAND_TIMEOUT_MS = 10_000;

// Idle clients spread over 15 s, so that a server restart does not delay an emergency.
const IDLE_BACKOFF = { delayMs: 7_500, maxDelayMs: 15_000 };
const FAST_BACKOFF = { delayMs: 500, maxDelayMs: 1_500 };
const BACKOFF_JITTER = 0.95;

const subscriptions = new Set();
const fastReconnectRequests = new Set();
let socket = null;
let refusalRetryTimer;

const dispatchEvent = (event, payload) =>
  [...subscriptions]
    .filter(subscription => subscription.event === event)
    .forEach(({ handler }) => handler(payload));

const getBackoff = () =>
  fastReconnectRequests.size > 0 ? FAST_BACKOFF : IDLE_BACKOFF;

const applyBackoff = () => {
  const { delayMs, maxDelayMs } = getBackoff();
  socket?.io.reconnectionDelay(delayMs).reconnectionDelayMax(maxDelayMs);
};

/** Calls `handler` for a server event, or for `connect` or `disconnect`. Returns the unsubscribe function. */
export const subscribeToEvent = (event, handler) => {
  const subscription = { event, handler };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
};

/** Skips the remaining backoff delay. Does nothing while connected. */
export const reconnectNow = () => {
  if (socket && !socket.connected) {
    clearTimeout(refusalRetryTimer);
    socket.disconnect().connect();
  }
};

/** Retries about every second until the returned function is called. */
export const requestFastReconnect = () => {
  const request = {};
  fastReconnectRequests.add(request);
  applyBackoff();
  reconnectNow();
  return () => {
    fastReconnectRequests.delete(request);
    applyBackoff();
  };
};

/** Resolves to the command's result, or rejects with an ApiError. */
export const sendCommand = async (event, payload = {}) => {
  if (!socket?.connected) {
    throw new ApiError({
      code: 'offline',
      message: `Cannot send ${event}: the socket is disconnected.`,
    });
  }
  const acknowledgement = await socket
    .timeout(COMMAND_TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(error => {
      throw new ApiError({
        code: socket?.connected ? 'timeout' : 'offline',
        message: `${event} was not acknowledged: ${error.message}`,
      });
    });
  if (acknowledgement.error) {
    throw new ApiError(acknowledgement.error);
  }
  return acknowledgement.result;
};

const handleConnect = () => {
  useConnectionStore.setState({ isConnected: true, hasSocketFailed: false });
  dispatchEvent('connect');
};

const handleDisconnect = reason => {
  // Socket.IO buffers a command sent after a missed ping; it must not run later.
  socket.sendBuffer = [];
  useConnectionStore.setState({ isConnected: false, hasSocketFailed: true });
  // Socket.IO does not retry this reason. The next handshake tells whether the session was revoked.
  if (reason === 'io server disconnect') {
    refusalRetryTimer = setTimeout(reconnectNow, FAST_BACKOFF.delayMs);
  }
  dispatchEvent('disconnect');
};

export const connectSocket = ({ serverUrl, onUnauthorized }) => {
  socket = io(serverUrl, {
    auth: sendAuth => sendAuth({ token: useSessionStore.getState().token }),
    forceNew: true,
    randomizationFactor: BACKOFF_JITTER,
    transports: ['websocket'],
  });
  applyBackoff();
  socket.onAny(dispatchEvent);
  socket.on('connect', handleConnect);
  socket.on('disconnect', handleDisconnect);
  socket.on('connect_error', error => {
    useConnectionStore.setState({ hasSocketFailed: true });
    if (error.message === 'unauthorized') {
      onUnauthorized();
    } else if (!socket.active) {
      refusalRetryTimer = setTimeout(
        reconnectNow,
        getBackoff().maxDelayMs * Math.random(),
      );
    }
  });
};

export const disconnectSocket = () => {
  clearTimeout(refusalRetryTimer);
  socket?.off().offAny().disconnect();
  socket = null;
  useConnectionStore.setState({ isConnected: false, hasSocketFailed: false });
};

/**
 * The session's socket. Socket.IO reconnects by itself after a network failure, but not after
 * the server ends or refuses the connection; `scheduleReconnect` covers those two cases.
 */
import { io } from 'socket.io-client';
import { useConnectionStore } from '@store/connectionStore';
import { useSessionStore } from '@store/sessionStore';
import { dispatchEvent } from './events';

// Idle clients spread over 15 s, so that a server restart does not delay an emergency.
const IDLE_BACKOFF = { delayMs: 7_500, maxDelayMs: 15_000 };
const FAST_BACKOFF = { delayMs: 500, maxDelayMs: 1_500 };
const BACKOFF_JITTER = 0.95;

const fastReconnectRequests = new Set();
let socket = null;
let reconnectTimer;

/** Returns null while signed out. */
export const getSocket = () => socket;

const getBackoff = () =>
  fastReconnectRequests.size > 0 ? FAST_BACKOFF : IDLE_BACKOFF;

const applyBackoff = () => {
  const { delayMs, maxDelayMs } = getBackoff();
  socket?.io.reconnectionDelay(delayMs).reconnectionDelayMax(maxDelayMs);
};

/** Skips the remaining backoff delay. Does nothing while connected. */
export const reconnectNow = () => {
  if (socket && !socket.connected) {
    clearTimeout(reconnectTimer);
    // `connect` alone does nothing during a backoff delay; `disconnect` cancels the delay.
    socket.disconnect().connect();
  }
};

/** Retries about every second until the returned function is called. */
export const requestFastReconnect = () => {
  const request = Symbol('fast reconnect request');
  fastReconnectRequests.add(request);
  applyBackoff();
  reconnectNow();
  return () => {
    fastReconnectRequests.delete(request);
    applyBackoff();
  };
};

const scheduleReconnect = delayMs => {
  reconnectTimer = setTimeout(reconnectNow, delayMs);
};

const handleConnect = () => {
  useConnectionStore.setState({ isConnected: true, hasSocketFailed: false });
  dispatchEvent('connect');
};

const handleDisconnect = reason => {
  // Socket.IO buffers a command sent after a missed ping; it must not run later.
  socket.sendBuffer = [];
  useConnectionStore.setState({ isConnected: false, hasSocketFailed: true });
  if (reason === 'io server disconnect') {
    // The next handshake tells whether the session was revoked.
    scheduleReconnect(FAST_BACKOFF.delayMs);
  }
  dispatchEvent('disconnect');
};

const handleConnectError = (error, onUnauthorized) => {
  useConnectionStore.setState({ hasSocketFailed: true });
  const isRefusedByServer = !socket.active;
  if (error.message === 'unauthorized') {
    onUnauthorized();
  } else if (isRefusedByServer) {
    scheduleReconnect(getBackoff().maxDelayMs * Math.random());
  }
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
  socket.on('connect_error', error =>
    handleConnectError(error, onUnauthorized),
  );
};

export const disconnectSocket = () => {
  clearTimeout(reconnectTimer);
  // The listeners go first, so that this does not count as a failure.
  socket?.off().offAny().disconnect();
  socket = null;
  useConnectionStore.setState({ isConnected: false, hasSocketFailed: false });
};

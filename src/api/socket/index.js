export { sendCommand } from './commands';
export {
  connectSocket,
  disconnectSocket,
  reconnectNow,
  requestFastReconnect,
} from './connection';
export { subscribeToEvent } from './events';

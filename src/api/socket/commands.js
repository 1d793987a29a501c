import { ApiError } from '../ApiError';
import { getSocket } from './connection';

const COMMAND_TIMEOUT_MS = 10_000;

/** Resolves to the command's result, or rejects with an ApiError. A command is never queued. */
export const sendCommand = async (event, payload = {}) => {
  const socket = getSocket();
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
        code: socket.connected ? 'timeout' : 'offline',
        message: `${event} was not acknowledged: ${error.message}`,
      });
    });
  if (acknowledgement.error) {
    throw new ApiError(acknowledgement.error);
  }
  return acknowledgement.result;
};

import { isConnectionError } from '@api/client';
import { sendCommand } from '@api/socket';

/** Commands that need no retry: the server ends a device's streams when it loses its socket. */
export function createSignaling(crashReporter) {
  function sendBestEffort(event, payload) {
    sendCommand(event, payload).catch(error => {
      // A view can be stopped while its start command is being refused.
      if (!isConnectionError(error) && error.code !== 'not_found') {
        crashReporter.recordError(error);
      }
    });
  }

  return {
    sendSignal: (streamId, data) =>
      sendBestEffort('monitor:signal', { streamId, data }),
    reportStop: (streamId, reason) =>
      sendBestEffort('monitor:stop', { streamId, reason }),
    reportCameraModeOff: () =>
      sendBestEffort('monitor:cameraMode', { isOn: false }),
  };
}

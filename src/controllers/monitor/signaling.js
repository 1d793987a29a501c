import { createBestEffortSender } from '@api/bestEffortSender';

/** Commands that need no retry: the server ends a device's streams when it loses its socket. */
export function createSignaling(crashReporter) {
  // A view can be stopped while its start command is being refused.
  const sendBestEffort = createBestEffortSender(crashReporter, ['not_found']);

  return {
    sendSignal: (streamId, data) =>
      sendBestEffort('monitor:signal', { streamId, data }),
    reportStop: (streamId, reason) =>
      sendBestEffort('monitor:stop', { streamId, reason }),
  };
}

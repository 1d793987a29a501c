import { postPush } from '@api/services/push';

const RECONNECT_DELAY_MS = 1_000;

async function readLines(response, onLine) {
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  let partialLine = '';
  for (
    let chunk = await reader.read();
    !chunk.done;
    chunk = await reader.read()
  ) {
    const lines = (partialLine + chunk.value).split('\n');
    partialLine = lines.pop();
    lines.filter(Boolean).forEach(onLine);
  }
}

/** Reads the server's push stream as the Android service does. The registration survives a reload. */
export const createPushGatewayStandIn = ({ storagePrefix }) => {
  const registrationKey = `${storagePrefix}pushRegistration`;
  const lastIdKey = `${storagePrefix}pushLastMessageId`;
  let handleMessage;
  let abortController;

  const deliverLine = async line => {
    const message = JSON.parse(line);
    await handleMessage(message);
    localStorage.setItem(lastIdKey, message.id);
  };

  const readStream = async ({ streamUrl, pushToken }, signal) => {
    while (!signal.aborted) {
      try {
        const response = await fetch(
          `${streamUrl}?afterId=${localStorage.getItem(lastIdKey) ?? 0}`,
          {
            // Chromium's cache makes a second request for a URL wait until the first has ended.
            cache: 'no-store',
            headers: { Authorization: `Bearer ${pushToken}` },
            signal,
          },
        );
        if (response.status === 401) {
          return;
        }
        if (response.ok) {
          await readLines(response, deliverLine);
        }
      } catch (error) {
        console.info(`The push stream ended: ${error.message}`);
      }
      await new Promise(resolve => setTimeout(resolve, RECONNECT_DELAY_MS));
    }
  };

  const restartStream = () => {
    abortController?.abort();
    const registration = JSON.parse(localStorage.getItem(registrationKey));
    if (registration && handleMessage) {
      abortController = new AbortController();
      readStream(registration, abortController.signal);
    }
  };

  return {
    register(registration) {
      localStorage.setItem(registrationKey, JSON.stringify(registration));
      restartStream();
    },
    unregister() {
      localStorage.removeItem(registrationKey);
      localStorage.removeItem(lastIdKey);
      restartStream();
    },
    onMessage(handler) {
      handleMessage = handler;
      restartStream();
    },
    send: postPush,
  };
};

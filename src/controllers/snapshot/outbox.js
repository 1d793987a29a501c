import { isConnectionError } from '@api/client';
import { sendCommand } from '@api/socket';

// Points drawn within one interval are sent in one command.
export const SEND_INTERVAL_MS = 40;
export const RETRY_DELAY_MS = 1000;

/** The server sets the author and the colour; the local copies are only for drawing at once. */
const sendChange = ({ event, payload: { authorId, color, ...fields } }) =>
  sendCommand(event, fields);

const isContinuation = (change, previous) =>
  change.event === 'stroke' &&
  previous.event === 'stroke' &&
  change.payload.strokeId === previous.payload.strokeId;

/** Sends local changes in order, and keeps each until the server acknowledges or refuses it. */
export const createOutbox = ({ onRefusal }) => {
  let changes = [];
  let timer;

  const sendFirstChange = async () => {
    const [change] = changes;
    const error = await sendChange(change).then(
      () => null,
      rejection => rejection,
    );
    if (changes[0] !== change) {
      return; // The outbox was cleared meanwhile.
    }
    if (isConnectionError(error)) {
      timer = setTimeout(sendFirstChange, RETRY_DELAY_MS);
      return;
    }
    changes.shift();
    if (changes.length > 0) {
      timer = setTimeout(sendFirstChange, SEND_INTERVAL_MS);
    }
    if (error) {
      onRefusal(error);
    }
  };

  return {
    addChange(change) {
      const previous = changes.at(-1);
      // The first change may be in flight, so nothing is merged into it.
      if (changes.length > 1 && isContinuation(change, previous)) {
        previous.payload = {
          ...previous.payload,
          points: [...previous.payload.points, ...change.payload.points],
        };
      } else {
        changes.push(change);
      }
      if (!previous) {
        timer = setTimeout(sendFirstChange, SEND_INTERVAL_MS);
      }
    },

    getChanges: () => changes,

    clearChanges() {
      clearTimeout(timer);
      changes = [];
    },
  };
};

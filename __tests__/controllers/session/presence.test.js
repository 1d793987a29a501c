import {
  PRESENCE_BATCH_MS,
  subscribeToPresence,
} from '@controllers/session/presence';
import { dispatchSocketEvent } from '../../support/stubSocket';

jest.mock('@api/socket', () => require('../../support/stubSocket'));
jest.useFakeTimers();

let onChanges;
let unsubscribe;

const receivePresence = (...members) =>
  dispatchSocketEvent('presence', { members });

beforeEach(() => {
  onChanges = jest.fn();
  unsubscribe = subscribeToPresence(onChanges);
});

afterEach(() => unsubscribe());

test('merges the events of one batch by member', () => {
  receivePresence({ id: 'haru', status: 'ringing', presence: 'online' });
  receivePresence(
    { id: 'haru', status: 'inCall' },
    { id: 'ken', status: 'inCall' },
  );

  jest.advanceTimersByTime(PRESENCE_BATCH_MS);

  expect(onChanges).toHaveBeenCalledTimes(1);
  expect(onChanges).toHaveBeenCalledWith([
    { id: 'haru', status: 'inCall', presence: 'online' },
    { id: 'ken', status: 'inCall' },
  ]);
});

test('a later batch has only its own changes', () => {
  receivePresence({ id: 'haru', status: 'ringing' });
  jest.advanceTimersByTime(PRESENCE_BATCH_MS);

  receivePresence({ id: 'ken', status: 'idle' });
  jest.advanceTimersByTime(PRESENCE_BATCH_MS);

  expect(onChanges).toHaveBeenLastCalledWith([{ id: 'ken', status: 'idle' }]);
});

test('unsubscribing discards the pending batch', () => {
  receivePresence({ id: 'haru', status: 'ringing' });

  unsubscribe();
  jest.advanceTimersByTime(PRESENCE_BATCH_MS);

  expect(onChanges).not.toHaveBeenCalled();
});

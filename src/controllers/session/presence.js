import { subscribeToEvent } from '@api/socket';

export const PRESENCE_BATCH_MS = 500;

/**
 * Calls `onChanges` with one merged change per member, at most once per PRESENCE_BATCH_MS.
 * Every call transition sends presence events, and rendering the member lists for each of
 * them would delay the call's screen and its first frame. Returns the unsubscribe function.
 */
export function subscribeToPresence(onChanges) {
  const changesByMemberId = new Map();
  let flushTimer = null;

  function flushChanges() {
    const changes = [...changesByMemberId.values()];
    changesByMemberId.clear();
    flushTimer = null;
    onChanges(changes);
  }

  const unsubscribe = subscribeToEvent('presence', ({ members }) => {
    for (const change of members) {
      changesByMemberId.set(change.id, {
        ...changesByMemberId.get(change.id),
        ...change,
      });
    }
    flushTimer ??= setTimeout(flushChanges, PRESENCE_BATCH_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(flushTimer);
  };
}

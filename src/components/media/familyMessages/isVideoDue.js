const REPLAY_INTERVAL_MS = 3 * 60 * 60 * 1000;
const FIRST_REPLAY_HOUR = 9;
const LAST_REPLAY_HOUR = 18;

/** A video plays on arrival, and again by day in case the patient was out of the room. */
export const isVideoDue = (playedAt, now) => {
  if (playedAt === undefined) {
    return true;
  }
  const hour = new Date(now).getHours();
  return (
    hour >= FIRST_REPLAY_HOUR &&
    hour <= LAST_REPLAY_HOUR &&
    now - playedAt >= REPLAY_INTERVAL_MS
  );
};

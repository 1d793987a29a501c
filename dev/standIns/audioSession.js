/** A browser routes call audio by itself. */
export const createAudioSessionStandIn = () => ({ start() {}, stop() {} });

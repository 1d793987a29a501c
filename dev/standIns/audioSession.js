// PLACEHOLDER(calls-app)
export const createAudioSessionStandIn = () => ({});

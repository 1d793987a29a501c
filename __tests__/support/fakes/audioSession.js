// PLACEHOLDER(calls-app)
export const createFakeAudioSession = () => ({});

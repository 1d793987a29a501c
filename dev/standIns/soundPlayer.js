// PLACEHOLDER(calls-app)
export const createSoundPlayerStandIn = () => ({});

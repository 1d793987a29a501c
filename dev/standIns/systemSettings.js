// PLACEHOLDER(native)
export const createSystemSettingsStandIn = () => ({});

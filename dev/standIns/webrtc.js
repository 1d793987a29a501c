// PLACEHOLDER(calls-app)
export const createWebrtcStandIn = () => ({});

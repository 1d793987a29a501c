// PLACEHOLDER(calls-app)
export const createFakeWebrtc = () => ({});

// PLACEHOLDER(media)
export const createViewCaptureStandIn = () => ({});

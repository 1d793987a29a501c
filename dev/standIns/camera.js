// PLACEHOLDER(media)
export const createCameraStandIn = () => ({});

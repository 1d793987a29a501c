// PLACEHOLDER(media)
export const createVideoPlayerStandIn = () => ({});

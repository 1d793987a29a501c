// PLACEHOLDER(media)
export const createFakeVideoPlayer = () => ({});

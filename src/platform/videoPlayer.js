// PLACEHOLDER(media)
export const videoPlayer = {};

// PLACEHOLDER(media)
export const mediaPicker = {};

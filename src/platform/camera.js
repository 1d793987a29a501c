// PLACEHOLDER(media)
export const camera = {};

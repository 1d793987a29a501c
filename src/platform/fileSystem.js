// PLACEHOLDER(media)
export const fileSystem = {};

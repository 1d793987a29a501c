// PLACEHOLDER(media)
export const createFileSystemStandIn = () => ({});

// PLACEHOLDER(media)
export const createFakeFileSystem = () => ({});

// PLACEHOLDER(media)
export const createFakeCamera = () => ({});

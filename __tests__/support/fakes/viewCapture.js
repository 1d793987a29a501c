// PLACEHOLDER(media)
export const createFakeViewCapture = () => ({});

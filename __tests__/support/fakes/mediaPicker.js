// PLACEHOLDER(media)
export const createFakeMediaPicker = () => ({});

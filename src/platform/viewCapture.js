// PLACEHOLDER(media)
export const viewCapture = {};

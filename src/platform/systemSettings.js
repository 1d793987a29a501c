// PLACEHOLDER(native)
export const systemSettings = {};

// PLACEHOLDER(native)
export const notifications = {};

// PLACEHOLDER(native)
export const callService = {};

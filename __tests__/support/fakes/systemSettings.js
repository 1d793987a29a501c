// PLACEHOLDER(native)
export const createFakeSystemSettings = () => ({});

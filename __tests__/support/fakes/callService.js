// PLACEHOLDER(native)
export const createFakeCallService = () => ({});

// PLACEHOLDER(native)
export const createFakeNotifications = () => ({});

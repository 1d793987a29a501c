// PLACEHOLDER(native)
export const createNotificationsStandIn = () => ({});

// PLACEHOLDER(native)
export const createCallServiceStandIn = () => ({});

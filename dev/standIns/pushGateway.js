// PLACEHOLDER(native)
export const createPushGatewayStandIn = () => ({});

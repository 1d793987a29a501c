// PLACEHOLDER(native)
export const pushGateway = {};

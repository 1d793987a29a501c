// PLACEHOLDER(native)
export const createFakePushGateway = () => ({});

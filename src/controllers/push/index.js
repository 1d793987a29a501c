// PLACEHOLDER(native)
export const createPushController = () => ({ start() {}, stop() {} });

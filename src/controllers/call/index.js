// PLACEHOLDER(calls-app)
export const createCallController = () => ({ start() {}, stop() {} });

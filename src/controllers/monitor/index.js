// PLACEHOLDER(monitoring)
export const createMonitorController = () => ({ start() {}, stop() {} });

// PLACEHOLDER(emergencies)
export const createAlertController = () => ({ start() {}, stop() {} });

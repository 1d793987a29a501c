// PLACEHOLDER(emergencies)
export const createButtonController = () => ({ start() {}, stop() {} });

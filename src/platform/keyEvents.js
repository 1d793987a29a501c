// PLACEHOLDER(emergencies)
export const keyEvents = {};

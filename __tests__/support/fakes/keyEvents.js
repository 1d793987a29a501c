// PLACEHOLDER(emergencies)
export const createFakeKeyEvents = () => ({});

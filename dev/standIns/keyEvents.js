// PLACEHOLDER(emergencies)
export const createKeyEventsStandIn = () => ({});

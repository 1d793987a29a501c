// PLACEHOLDER(emergencies)
const NO_ALERTS = [];

export const useOpenAlerts = () => NO_ALERTS;

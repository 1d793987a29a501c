// PLACEHOLDER(emergencies)
const AlertOverlay = () => null;

export default AlertOverlay;

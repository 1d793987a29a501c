// PLACEHOLDER(emergencies)
const AlertBanner = () => null;

export default AlertBanner;

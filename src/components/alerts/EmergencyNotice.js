// PLACEHOLDER(emergencies)
const EmergencyNotice = () => null;

export default EmergencyNotice;

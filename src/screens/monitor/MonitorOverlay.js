// PLACEHOLDER(monitoring)
const MonitorOverlay = () => null;

export default MonitorOverlay;

// PLACEHOLDER(devices)
const LatestReadings = () => null;

export default LatestReadings;

// PLACEHOLDER(native)
const ReachabilityWarning = () => null;

export default ReachabilityWarning;

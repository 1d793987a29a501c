// PLACEHOLDER(calls-app)
const CallOverlay = () => null;

export default CallOverlay;

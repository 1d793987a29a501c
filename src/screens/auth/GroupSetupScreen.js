// PLACEHOLDER(shell)
const GroupSetupScreen = () => null;

export default GroupSetupScreen;

// PLACEHOLDER(calls-app)
const AutoAnswerSwitch = () => null;

export default AutoAnswerSwitch;

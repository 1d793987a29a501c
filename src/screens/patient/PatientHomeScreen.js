// PLACEHOLDER(shell)
const PatientHomeScreen = () => null;

export default PatientHomeScreen;

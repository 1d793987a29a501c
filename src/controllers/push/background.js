// PLACEHOLDER(native)
export const registerBackgroundHandlers = () => {};

// PLACEHOLDER(calls-app)
export const createFakeSoundPlayer = () => ({});

// PLACEHOLDER(calls-app)
export const soundPlayer = {};

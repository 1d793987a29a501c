// PLACEHOLDER(calls-app)
export const audioSession = {};

export const createCrashReporterStandIn = () => ({
  recordError: error => console.error(error),
});

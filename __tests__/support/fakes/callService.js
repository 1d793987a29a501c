export const createFakeCallService = () => {
  const callService = {
    isRunning: false,
    start: jest.fn(async () => {
      callService.isRunning = true;
    }),
    stop: jest.fn(() => {
      callService.isRunning = false;
    }),
  };
  return callService;
};

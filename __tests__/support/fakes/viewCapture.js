export const createFakeViewCapture = () => ({
  captureView: jest.fn(async () => 'file:///tmp/capture.jpg'),
});

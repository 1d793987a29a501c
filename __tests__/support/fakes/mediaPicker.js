const VIDEO = { uri: 'file:///tmp/video.mp4', durationSeconds: 12 };

export const createFakeMediaPicker = () => ({
  pickPhotos: jest.fn(async () => [{ uri: 'file:///tmp/photo.jpg' }]),
  pickVideo: jest.fn(async () => [VIDEO]),
  recordVideo: jest.fn(async () => [VIDEO]),
  pickAudio: jest.fn(async () => [
    { uri: 'file:///tmp/audio', name: 'Wind chimes.mp3' },
  ]),
});

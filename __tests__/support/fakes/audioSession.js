export function createFakeAudioSession() {
  const audioSession = {
    isActive: false,
    start() {
      audioSession.isActive = true;
    },
    stop() {
      audioSession.isActive = false;
    },
  };
  return audioSession;
}

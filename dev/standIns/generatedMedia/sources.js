import { useSessionStore } from '@store/sessionStore';

import { drawScene, SCENE_HEIGHT, SCENE_WIDTH, selectPalette } from './scenes';

const FRAME_RATE = matchMedia('(prefers-reduced-motion)').matches ? 3 : 20;
const TONE_FREQUENCY_HZ = 220;
const TONE_GAIN = 0.01;

/** An animated illustration of the signed-in member, in place of a camera. */
export function createIllustrationSource(initialFacingMode) {
  const { role, displayName } = useSessionStore.getState().member;
  const palette = selectPalette(role, displayName);
  const canvas = Object.assign(document.createElement('canvas'), {
    width: SCENE_WIDTH,
    height: SCENE_HEIGHT,
  });
  const context = canvas.getContext('2d', { alpha: false });
  const [track] = canvas.captureStream().getVideoTracks();
  let facingMode = initialFacingMode;

  const drawFrame = () =>
    drawScene(context, {
      palette,
      facingMode,
      seconds: performance.now() / 1000,
    });
  const frameTimer = setInterval(drawFrame, 1000 / FRAME_RATE);
  drawFrame();

  return {
    track,
    setFacingMode(nextFacingMode) {
      facingMode = nextFacingMode;
    },
    release: () => clearInterval(frameTimer),
  };
}

/** A quiet tone, in place of a microphone. */
export function createToneSource() {
  const context = new AudioContext();
  const oscillator = new OscillatorNode(context, {
    frequency: TONE_FREQUENCY_HZ,
  });
  const destination = context.createMediaStreamDestination();
  oscillator
    .connect(new GainNode(context, { gain: TONE_GAIN }))
    .connect(destination);
  oscillator.start();
  return {
    track: destination.stream.getAudioTracks()[0],
    release: () => context.close(),
  };
}

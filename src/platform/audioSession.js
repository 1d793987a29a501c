import InCallManager from 'react-native-incall-manager';

import { display } from './display';

// `InCallManager.stop` clears the keep-awake flag on a native thread and reports no completion.
const STOP_COMPLETION_DELAY_MS = 1000;

/** Routes audio for a video call: to a headset if one is connected, otherwise to the speaker. */
function start() {
  InCallManager.start({ media: 'video' });
}

function stop() {
  InCallManager.stop();
  setTimeout(display.restoreWakeLocks, STOP_COMPLETION_DELAY_MS);
}

export const audioSession = { start, stop };

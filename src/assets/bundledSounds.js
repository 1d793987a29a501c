import alarm from './sounds/alarm.wav';
import chime from './sounds/chime.wav';
import ring from './sounds/ring.wav';
import ringback from './sounds/ringback.wav';

export const bundledSounds = { alarm, chime, ring, ringback };

export { createLocalMedia } from './localMedia';
export { createPeer } from './peer';
export { rateQuality } from './statistics';

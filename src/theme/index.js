export { avatarTones, colors, gradients, tones } from './colors';
export { maxWidths, radii, shadows, sizes, spacing } from './metrics';
export { typography } from './typography';

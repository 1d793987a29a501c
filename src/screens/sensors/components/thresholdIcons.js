export const THRESHOLD_ICONS = {
  highThreshold: 'arrow-collapse-up',
  lowThreshold: 'arrow-collapse-down',
};

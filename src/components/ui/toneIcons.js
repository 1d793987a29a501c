export const TONE_ICONS = {
  primary: 'information',
  neutral: 'information',
  held: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
};

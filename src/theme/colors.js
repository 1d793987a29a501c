export const colors = {
  primary: '#005F73',
  primaryDark: '#004E5F',
  primaryTint: '#E8F7FA',
  primaryBorder: '#B8E4EE',
  accent: '#5DBCD2',

  background: '#F4F7F8',
  surface: '#FFFFFF',
  surfaceMuted: '#E4EAEC',
  border: '#E1E8EA',
  inputBorder: '#74878F',
  text: '#1A2B32',
  textMuted: '#4A5C64',
  disabled: '#45555C',
  placeholder: '#66787F',

  danger: '#A81B25',
  dangerTint: '#FDEBEC',
  dangerBorder: '#F5C2C6',
  dangerBright: '#D92D3A',
  success: '#0C6638',
  successTint: '#E3F5EA',
  successBorder: '#B5E0C5',
  warning: '#7A4500',
  warningTint: '#FFF1D6',
  warningBorder: '#F3D9A4',
  warningBright: '#FFC657',
  held: '#3F3AA8',
  heldTint: '#ECEBFD',
  heldBorder: '#D0CDF7',

  darkBackground: '#0F172A',
  darkSurface: '#1E293B',
  darkControl: 'rgba(255, 255, 255, 0.14)',
  onDark: '#FFFFFF',
  onDarkDimmed: '#DCE6EA',
  onDarkMuted: '#B9C6D2',

  backdrop: 'rgba(15, 23, 42, 0.45)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  transparent: 'transparent',
};

/** Each tone is a readable foreground on its own tint. */
export const tones = {
  primary: {
    foreground: colors.primary,
    background: colors.primaryTint,
    border: colors.primaryBorder,
  },
  danger: {
    foreground: colors.danger,
    background: colors.dangerTint,
    border: colors.dangerBorder,
  },
  success: {
    foreground: colors.success,
    background: colors.successTint,
    border: colors.successBorder,
  },
  warning: {
    foreground: colors.warning,
    background: colors.warningTint,
    border: colors.warningBorder,
  },
  held: {
    foreground: colors.held,
    background: colors.heldTint,
    border: colors.heldBorder,
  },
  neutral: {
    foreground: colors.textMuted,
    background: colors.surfaceMuted,
    border: colors.border,
  },
};

export const avatarTones = [
  { foreground: '#36319A', background: '#E4E1FB' },
  { foreground: '#7E1646', background: '#FBDDE8' },
  { foreground: '#004E5F', background: '#D5EEF5' },
  { foreground: '#70340A', background: '#FFE3CE' },
  { foreground: '#09552E', background: '#DBF1DE' },
];

/** Top and bottom colour of each vertical gradient. */
export const gradients = {
  day: ['#DFF1F6', colors.background],
  night: [colors.darkBackground, colors.darkBackground],
  call: ['#0A4653', colors.darkBackground],
  emergency: [colors.danger, '#6B1118'],
};

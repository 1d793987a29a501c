export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
};

export const radii = {
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  huge: 48,
  pill: 999,
};

export const sizes = {
  touchTarget: 48,
  patientTouchTarget: 88,
  overscanHorizontal: 48,
  overscanVertical: 32,
};

export const maxWidths = { form: 480, content: 720, twoPanes: 864, wide: 960 };

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(15, 23, 42, 0.06)' },
  raised: { boxShadow: '0 4px 12px rgba(15, 23, 42, 0.1)' },
  floating: { boxShadow: '0 6px 20px rgba(15, 23, 42, 0.16)' },
};

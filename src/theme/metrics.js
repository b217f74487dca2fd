export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
  giant: 48,
  gutter: 16,
};

export const radii = { small: 8, control: 12, card: 16, hero: 24, pill: 999 };

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const MAX_FONT_SCALE = 2;
export const ANIMATION_DURATION_MS = 220;

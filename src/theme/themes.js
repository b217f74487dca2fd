import { DARK_COLORS, LIGHT_COLORS } from './palettes.js';
import { withOpacity } from './withOpacity.js';

const createTone = (textColor, hue) => ({
  color: textColor,
  tint: withOpacity(hue, 0.13),
  border: withOpacity(hue, 0.35),
});

// Tints use the vivid hues in both themes; the light text colors tint to gray.
const createTones = colors => ({
  primary: createTone(colors.primaryText, colors.primary),
  success: createTone(colors.success, DARK_COLORS.success),
  warning: createTone(colors.warning, DARK_COLORS.warning),
  danger: createTone(colors.danger, DARK_COLORS.danger),
  info: createTone(colors.info, DARK_COLORS.info),
  neutral: createTone(colors.textSecondary, DARK_COLORS.textSecondary),
});

const createTheme = (colorScheme, colors) => ({
  colorScheme,
  colors,
  tones: createTones(colors),
  gradients: {
    primary: [colors.primary, colors.primaryDeep],
    hero: [colors.primary, colors.primaryDeep, colors.heroEnd],
  },
  shadows: {
    card: '0px 1px 3px rgba(9, 10, 15, 0.05)',
    glow: `0px 6px 18px ${withOpacity(colors.primary, 0.35)}`,
    overlay: '0px 8px 24px rgba(9, 10, 15, 0.25)',
    focusRing: `0px 0px 0px 3px ${withOpacity(colors.primary, 0.25)}`,
    errorRing: `0px 0px 0px 3px ${withOpacity(colors.danger, 0.12)}`,
  },
});

export const THEMES = {
  dark: createTheme('dark', DARK_COLORS),
  light: createTheme('light', LIGHT_COLORS),
};

export { createThemedStyles } from './createThemedStyles.js';
export * from './metrics.js';
export { default as ThemeProvider, useTheme } from './ThemeProvider.js';
export { fonts, getMaxFontScale, typography } from './typography.js';
export { useHeroAmountVariant } from './useHeroAmountVariant.js';
export { useIsCompactHeight } from './useIsCompactHeight.js';
export { useIsLargeText } from './useIsLargeText.js';

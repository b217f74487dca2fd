export { createThemedStyles } from './createThemedStyles.js';
export * from './metrics.js';
export { default as ThemeProvider, useTheme } from './ThemeProvider.js';
export { fonts, typography } from './typography.js';
export { useIsCompactHeight } from './useIsCompactHeight.js';
export { useIsLargeText } from './useIsLargeText.js';

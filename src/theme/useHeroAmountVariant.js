import { useWindowDimensions } from 'react-native';
import { spacing } from './metrics.js';
import { getMaxFontScale, typography } from './typography.js';

const LARGE_VARIANTS = ['display', 'headline', 'title'];
const AVERAGE_CHARACTER_WIDTH_EM = 0.6;
const HERO_HORIZONTAL_INSET = 2 * (spacing.gutter + spacing.xl);

/** Returns the largest text variant that fits `amountText` on one line of a hero card. */
export const useHeroAmountVariant = amountText => {
  const { width, fontScale } = useWindowDimensions();

  const fitsOneLine = variant => {
    const { fontSize } = typography[variant];
    const scaledSize =
      fontSize * Math.min(fontScale, getMaxFontScale(fontSize));
    const textWidth =
      amountText.length * AVERAGE_CHARACTER_WIDTH_EM * scaledSize;
    return textWidth <= width - HERO_HORIZONTAL_INSET;
  };

  return LARGE_VARIANTS.find(fitsOneLine) ?? 'heading';
};

import { MAX_FONT_SCALE } from './metrics.js';

// Each weight is a family of its own, named by its PostScript name (iOS) and
// file name (Android). Setting fontWeight would make Android ignore the family.
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const typography = {
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 36,
    lineHeight: 46,
    letterSpacing: -0.6,
  },
  headline: {
    fontFamily: fonts.extraBold,
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: -0.3,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 24,
    lineHeight: 32,
    letterSpacing: -0.2,
  },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

// Large text grows less but stays larger. This line fits iOS's titles at the
// size that doubles 15-point text (AX2): 20 to 37, 28 to 43 and 34 to 48 points.
const getMaxTitleSize = fontSize => 22 + 0.75 * fontSize;

export const getMaxFontScale = fontSize =>
  Math.min(MAX_FONT_SCALE, getMaxTitleSize(fontSize) / fontSize);

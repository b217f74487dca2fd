import { darken, getContrast, mix, toHex } from 'color2k';

export const DEFAULT_BRAND_COLOR = '#1f3a5f';
const HEX_COLOR = /^#([0-9a-f]{3}){1,2}$/i;
const MIN_TEXT_CONTRAST = 4.5;
const MIN_FILL_CONTRAST = 1.25;
const DARKEN_STEP = 0.02;

const PAPER = '#ffffff';

function darkenToContrast(color, background, minContrast) {
  let result = toHex(color);
  while (getContrast(result, background) < minContrast) {
    result = toHex(darken(result, DARKEN_STEP));
  }
  return result;
}

/**
 * Derives every page color from `brandColor`. Contrast depends on luminance
 * alone, so it also holds in a grayscale print.
 *
 * `brand` and `tint` are fills, `onBrand` is text on `brand`, and `accent` is
 * brand-colored text on `paper` or `tint`.
 */
export function buildPalette(brandColor) {
  const baseColor = HEX_COLOR.test(brandColor)
    ? brandColor
    : DEFAULT_BRAND_COLOR;
  const brand = darkenToContrast(baseColor, PAPER, MIN_FILL_CONTRAST);
  const isDark = getContrast(brand, PAPER) >= MIN_TEXT_CONTRAST;
  const tint = toHex(mix(PAPER, brand, isDark ? 0.07 : 0.13));

  return {
    paper: PAPER,
    ink: '#17191d',
    muted: '#5b6069',
    rule: '#d5d8dc',
    brand,
    onBrand: isDark ? PAPER : '#000000',
    tint,
    accent: darkenToContrast(brand, tint, MIN_TEXT_CONTRAST),
  };
}

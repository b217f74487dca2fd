import { THEMES } from './themes.js';
import { typography } from './typography.js';

const TEXT_CONTRAST = 4.5;
const OUTLINE_CONTRAST = 3;
const SURFACES = ['page', 'card', 'raised'];
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'primaryText',
  'success',
  'warning',
  'danger',
  'info',
];

const parseColor = hexColor =>
  hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);

const blendColors = ([red, green, blue, alpha], background) =>
  [red, green, blue].map(
    (channel, index) => channel * alpha + background[index] * (1 - alpha),
  );

const getLuminance = color => {
  const [red, green, blue] = color.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** The WCAG 2 contrast of `foreground` on `surface`, under an optional `tint`. */
const getContrast = (foreground, surface, tint = '#00000000') => {
  const luminances = [
    parseColor(foreground),
    blendColors(parseColor(tint), parseColor(surface)),
  ].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test('getContrast gives the known ratio of #777777 on white', () => {
  expect(getContrast('#777777', '#FFFFFF')).toBeCloseTo(4.48, 2);
});

test('no text style is smaller than 12 points', () => {
  const fontSizes = Object.values(typography).map(style => style.fontSize);
  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(12);
});

describe.each(Object.values(THEMES))(
  '$colorScheme theme',
  ({ colors, gradients, tones }) => {
    const getLowestContrast = (foreground, tint) =>
      Math.min(
        ...SURFACES.map(surface =>
          getContrast(foreground, colors[surface], tint),
        ),
      );

    test.each(TEXT_COLORS)('%s is readable on every surface', name => {
      expect(getLowestContrast(colors[name])).toBeGreaterThanOrEqual(
        TEXT_CONTRAST,
      );
    });

    test.each(Object.keys(tones))(
      '%s text is readable on its own tint',
      tone => {
        const { color, tint } = tones[tone];
        expect(getLowestContrast(color, tint)).toBeGreaterThanOrEqual(
          TEXT_CONTRAST,
        );
      },
    );

    test.each(Object.keys(tones))(
      'secondary text is readable on the %s tint',
      tone => {
        expect(
          getLowestContrast(colors.textSecondary, tones[tone].tint),
        ).toBeGreaterThanOrEqual(TEXT_CONTRAST);
      },
    );

    test.each(gradients.hero)(
      'onPrimary is readable on the gradient stop %s',
      stop => {
        expect(getContrast(colors.onPrimary, stop)).toBeGreaterThanOrEqual(
          TEXT_CONTRAST,
        );
      },
    );

    test('field outlines are visible on every surface', () => {
      expect(getLowestContrast(colors.outline)).toBeGreaterThanOrEqual(
        OUTLINE_CONTRAST,
      );
    });
  },
);

import { getContrast } from 'color2k';
import fc from 'fast-check';
import { buildPalette } from './palette.js';

const hexColors = fc
  .integer({ min: 0, max: 0xffffff })
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

test.each([
  ['onBrand', 'brand'],
  ['accent', 'paper'],
  ['accent', 'tint'],
  ['muted', 'tint'],
])('%s text on %s has a contrast of 4.5 for any brand color', (text, fill) => {
  fc.assert(
    fc.property(hexColors, brandColor => {
      const palette = buildPalette(brandColor);

      expect(getContrast(palette[text], palette[fill])).toBeGreaterThanOrEqual(
        4.5,
      );
    }),
    {
      seed: 4501,
      numRuns: 1000,
      examples: [['#ffffff'], ['#777777'], ['#ffff00']],
    },
  );
});

test('keeps a visible brand color unchanged as the fill', () => {
  expect(buildPalette('#ffc400').brand).toBe('#ffc400');
});

import { PNG } from 'pngjs';
import { CORNER_RADIUS } from '../../src/assets/logoPaths.js';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/palettes.js';
import { renderLogo } from './renderLogo.js';

const CATALOG = 'ios/Chalkbill/Images.xcassets';
const LAUNCH_LOGO_POINTS = 96;
const SCREEN_SCALES = [2, 3];
const PNG_COLOR_TYPE_RGB = 2;

// App Store Connect refuses an icon that has an alpha channel.
const removeAlphaChannel = png =>
  PNG.sync.write(PNG.sync.read(png), { colorType: PNG_COLOR_TYPE_RGB });

const formatContents = contents =>
  `${JSON.stringify(
    { ...contents, info: { author: 'xcode', version: 1 } },
    null,
    2,
  )}\n`;

const toCatalogColor = hexColor => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(byte => `0x${byte}`);
  return {
    idiom: 'universal',
    color: {
      'color-space': 'srgb',
      components: { red, green, blue, alpha: '1.000' },
    },
  };
};

/** Returns the asset catalog's files by path. Xcode derives every icon size from the one image. */
export const createIosAssets = () => ({
  [`${CATALOG}/AppIcon.appiconset/AppIcon.png`]: removeAlphaChannel(
    renderLogo({ size: 1024 }),
  ),
  [`${CATALOG}/AppIcon.appiconset/Contents.json`]: formatContents({
    images: [
      {
        filename: 'AppIcon.png',
        idiom: 'universal',
        platform: 'ios',
        size: '1024x1024',
      },
    ],
  }),
  ...Object.fromEntries(
    SCREEN_SCALES.map(scale => [
      `${CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderLogo({
        size: LAUNCH_LOGO_POINTS * scale,
        cornerRadius: CORNER_RADIUS,
      }),
    ]),
  ),
  [`${CATALOG}/LaunchLogo.imageset/Contents.json`]: formatContents({
    images: SCREEN_SCALES.map(scale => ({
      filename: `LaunchLogo@${scale}x.png`,
      idiom: 'universal',
      scale: `${scale}x`,
    })),
  }),
  [`${CATALOG}/Page.colorset/Contents.json`]: formatContents({
    colors: [
      toCatalogColor(LIGHT_COLORS.page),
      {
        ...toCatalogColor(DARK_COLORS.page),
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
      },
    ],
  }),
});

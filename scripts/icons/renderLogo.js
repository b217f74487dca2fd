import { createCanvas, Path2D } from '@napi-rs/canvas';
import { LOGO_MARK } from '../../src/theme/logoMark.js';
import { LIGHT_COLORS } from '../../src/theme/palettes.js';

/** Returns the mark on its gradient as a PNG of `size` pixels. `cornerRadius` is a percentage. */
export const renderLogo = ({ size, cornerRadius = 0 }) => {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  context.scale(size / 100, size / 100);

  const gradient = context.createLinearGradient(0, 0, 100, 100);
  gradient.addColorStop(0, LIGHT_COLORS.primary);
  gradient.addColorStop(1, LIGHT_COLORS.primaryDeep);
  context.fillStyle = gradient;
  context.roundRect(0, 0, 100, 100, cornerRadius);
  context.fill();

  context.fillStyle = LIGHT_COLORS.onPrimary;
  context.fill(new Path2D(LOGO_MARK.billPath));

  context.strokeStyle = LIGHT_COLORS.primaryDeep;
  context.lineWidth = LOGO_MARK.tickWidth;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(new Path2D(LOGO_MARK.tickPath));

  return canvas.toBuffer('image/png');
};

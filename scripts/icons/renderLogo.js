import { createCanvas, Path2D } from '@napi-rs/canvas';
import {
  BILL_PATH,
  TICK_PATH,
  TICK_WIDTH,
} from '../../src/assets/logoPaths.js';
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
  context.fill(new Path2D(BILL_PATH));

  context.strokeStyle = LIGHT_COLORS.primaryDeep;
  context.lineWidth = TICK_WIDTH;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(new Path2D(TICK_PATH));

  return canvas.toBuffer('image/png');
};

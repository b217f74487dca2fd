import { loadBitmap, saveBitmap } from './bitmaps.js';
import { withErrorCode } from './errors.js';

const resizeImage = async (file, options) =>
  saveBitmap(await loadBitmap(file.uri), options);

export const images = {
  resizeImage: withErrorCode('resize-failed', resizeImage),
};

// react-native-nitro-image on a canvas, so that tests can read the resulting pixels.
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { Platform } from 'react-native';
import { removeExif } from '../testImages.js';
import { readFakeFile, writeFakeFile } from './fileSystem.js';

const createBitmap = (width, height, draw) => {
  const canvas = createCanvas(width, height);
  draw(canvas.getContext('2d'));

  return {
    canvas,
    width,
    height,
    mirrorHorizontallyAsync: async () =>
      createBitmap(width, height, context => {
        context.scale(-1, 1);
        context.drawImage(canvas, -width, 0);
      }),
    rotateAsync: async degrees => {
      const size = degrees % 180 === 0 ? [width, height] : [height, width];
      return createBitmap(...size, context => {
        context.translate(size[0] / 2, size[1] / 2);
        context.rotate((degrees * Math.PI) / 180);
        context.drawImage(canvas, -width / 2, -height / 2);
      });
    },
    resizeAsync: async (...size) =>
      createBitmap(...size, context =>
        context.drawImage(canvas, 0, 0, ...size),
      ),
    renderIntoAsync: async (overlay, ...rectangle) =>
      createBitmap(width, height, context => {
        context.drawImage(canvas, 0, 0);
        context.drawImage(overlay.canvas, ...rectangle);
      }),
    saveToFileAsync: async (path, format, quality) =>
      writeFakeFile(
        path,
        format === 'png'
          ? canvas.toBuffer('image/png')
          : canvas.toBuffer('image/jpeg', quality),
      ),
  };
};

export const Images = {
  loadFromFileAsync: async path => {
    const bytes = readFakeFile(path);
    // UIImage applies the EXIF orientation; BitmapFactory ignores it.
    const image = await loadImage(
      Platform.OS === 'ios' ? bytes : removeExif(bytes),
    );
    return createBitmap(image.width, image.height, context =>
      context.drawImage(image, 0, 0),
    );
  },
  createBlankImageAsync: async (width, height, hasAlpha, { r, g, b }) =>
    createBitmap(width, height, context => {
      context.fillStyle = `rgb(${r * 255}, ${g * 255}, ${b * 255})`;
      context.fillRect(0, 0, width, height);
    }),
};

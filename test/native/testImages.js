import { createCanvas, loadImage } from '@napi-rs/canvas';

// A JPEG APP1 segment whose only tag is the orientation.
const createExifSegment = orientation =>
  Buffer.from(
    `ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`,
    'hex',
  );

const START_MARKER_LENGTH = 2;

/** An image whose top-left quarter is red. The rest is transparent in a PNG and black in a JPEG. */
export const createTestImage = ({ width, height, mimeType }) => {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'red';
  context.fillRect(0, 0, width / 2, height / 2);
  return canvas.toBuffer(mimeType);
};

export const addExifOrientation = (jpeg, orientation) =>
  Buffer.concat([
    jpeg.subarray(0, START_MARKER_LENGTH),
    createExifSegment(orientation),
    jpeg.subarray(START_MARKER_LENGTH),
  ]);

/** Undoes addExifOrientation. */
export const removeExif = bytes =>
  bytes.includes('Exif')
    ? Buffer.concat([
        bytes.subarray(0, START_MARKER_LENGTH),
        bytes.subarray(START_MARKER_LENGTH + createExifSegment(1).length),
      ])
    : bytes;

const getColorName = ([red, green, , alpha]) => {
  if (alpha === 0) {
    return 'transparent';
  }
  if (red < 128) {
    return 'black';
  }
  return green < 128 ? 'red' : 'white';
};

export const readCornerColors = async bytes => {
  const image = await loadImage(bytes);
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const readColor = (x, y) =>
    getColorName(context.getImageData(x, y, 1, 1).data);
  return {
    topLeft: readColor(0, 0),
    topRight: readColor(width - 1, 0),
    bottomLeft: readColor(0, height - 1),
    bottomRight: readColor(width - 1, height - 1),
  };
};

import { createCanvas } from '@napi-rs/canvas';

const LOGO_THUMBNAIL_PX = 128;
const PHOTO_THUMBNAIL_PX = 480;

function fillPolygon(context, color, points) {
  context.fillStyle = color;
  context.beginPath();
  points.forEach(([x, y]) => context.lineTo(x, y));
  context.fill();
}

function setGradient(context, startColor, endColor) {
  const gradient = context.createLinearGradient(0, 0, 100, 100);
  gradient.addColorStop(0, startColor);
  gradient.addColorStop(1, endColor);
  context.fillStyle = gradient;
}

// prettier-ignore
const HOUSE_OUTLINE = [[50, 22], [76, 46], [76, 72], [57, 72], [57, 53], [43, 53], [43, 72], [24, 72], [24, 46]];

function drawLogo(context, color) {
  setGradient(context, color, '#17191d');
  context.arc(50, 50, 50, 0, 2 * Math.PI);
  context.fill();
  fillPolygon(context, '#ffffff', HOUSE_OUTLINE);
}

function drawPhoto(context) {
  setGradient(context, '#8fc1e8', '#f4ead5');
  context.fillRect(0, 0, 100, 100);
  setGradient(context, '#86a95c', '#3f6b3a');
  context.fillRect(0, 70, 100, 30);
  fillPolygon(context, '#b5654a', HOUSE_OUTLINE);
}

/** `draw` paints on a 100 by 100 grid that is stretched to the image. */
function encodeImage({ width, height, mimeType, draw }) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.scale(width / 100, height / 100);
  draw(context);
  const base64 = canvas.toBuffer(mimeType).toString('base64');
  return { mimeType, base64, width, height };
}

function createMediaRecord(id, image, thumbnailPx) {
  const scale = thumbnailPx / Math.max(image.width, image.height);
  const thumbnail = encodeImage({
    ...image,
    width: Math.round(image.width * scale),
    height: Math.round(image.height * scale),
  });
  return { id, ...encodeImage(image), thumbnail };
}

/** A 512 px round logo on a transparent background. */
export function createSampleLogo(color = '#2f6fb5') {
  const draw = context => drawLogo(context, color);
  const image = { width: 512, height: 512, mimeType: 'image/png', draw };
  return createMediaRecord('logo', image, LOGO_THUMBNAIL_PX);
}

/** A logo of one `color`, whose printed bounds a test can measure. */
export function createSolidLogo({ color, ...image }) {
  const draw = context => {
    context.fillStyle = color;
    context.fillRect(0, 0, 100, 100);
  };
  return createMediaRecord('logo', { ...image, draw }, LOGO_THUMBNAIL_PX);
}

export function createSamplePhoto(id, { width, height }) {
  const image = { width, height, mimeType: 'image/jpeg', draw: drawPhoto };
  return createMediaRecord(id, image, PHOTO_THUMBNAIL_PX);
}

import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, test as baseTest } from '@playwright/test';
import jsQR from 'jsqr';
import { createPdfPrinter } from '../../dev/printer/pdfPrinter.js';
import { readPdf, renderPdfPages } from './pdf.js';
import { createSampleDocument } from './sampleDocuments.js';
import { exportSamplePdf } from './samplePdf.js';

export { expect };

const QR_RENDER_SCALE = 3;

export const test = baseTest.extend({
  printer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
    async ({}, provide) => {
      const printer = createPdfPrinter();
      await provide(printer);
      await printer.close();
    },
    { scope: 'worker' },
  ],

  // Exports the sample document with `overrides` and reads the PDF back.
  exportPdf: ({ printer }, provide) =>
    provide(async (overrides, request) => {
      const document = createSampleDocument(overrides);
      const pdf = await exportSamplePdf(printer, { document, ...request });
      return { ...pdf, ...(await readPdf(pdf.base64)) };
    }),
});

/** Returns the first page's ImageData at `scale` pixels a point. */
export async function readFirstPagePixels(pdf, scale) {
  const [png] = await renderPdfPages(pdf.base64, { scale });
  const image = await loadImage(png);
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return context.getImageData(0, 0, image.width, image.height);
}

export async function decodeQrCode(pdf) {
  const { data, width, height } = await readFirstPagePixels(
    pdf,
    QR_RENDER_SCALE,
  );
  return jsQR(data, width, height)?.data;
}

import { buildFileName } from '@chalkbill/core';
import { createPdf } from './createPdf.js';

const EXTENSIONS = { 'image/png': 'png', 'image/jpeg': 'jpg' };

// The recipient sees the name on disk.
async function renameFile(files, { uri, mimeType }, fileName) {
  const base64 = await files.readBase64(uri);
  const file = await files.writeTemporaryFile({ fileName, mimeType, base64 });
  await files.removeFile(uri);
  return file;
}

/**
 * Returns one named image file for each page of the PDF that `request` prints.
 * `request.format` is a paper format: a mobile page can be too tall for a bitmap.
 */
export async function createPageImages(services, request) {
  if (request.format === 'mobile') {
    throw new RangeError('format must be a4 or letter, received "mobile"');
  }
  const { files, pageImages } = services;
  const { file: pdfFile } = await createPdf(services, request);
  const images = await pageImages.renderPages(pdfFile);
  await files.removeFile(pdfFile.uri);

  // Sequential, so that only one page is in memory at a time.
  const namedImages = [];
  for (const [index, image] of images.entries()) {
    const fileName = buildFileName(request.document, {
      purpose: request.purpose,
      extension: EXTENSIONS[image.mimeType],
      pageNumber: images.length > 1 ? index + 1 : null,
    });
    namedImages.push(await renameFile(files, image, fileName));
  }
  return namedImages;
}

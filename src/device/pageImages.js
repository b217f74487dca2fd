import PdfPageImage from '@dariyd/react-native-pdf-page-image';
import { withErrorCode } from './errors.js';
import { toPath } from './fileSystem.js';
import { moveToTemporaryFile } from './temporaryFiles.js';

// An A4 page is 1,785 pixels wide.
const PIXELS_PER_POINT = 3;

const renderPages = async pdfFile => {
  // Android does not percent-decode a file URI.
  const path = toPath(pdfFile.uri);
  try {
    const pages = await PdfPageImage.generateAllPages(path, PIXELS_PER_POINT, {
      format: 'png',
    });
    // Closing the document deletes the images that it rendered.
    return await Promise.all(
      pages.map(async page => ({
        uri: await moveToTemporaryFile(page.uri, 'page.png'),
        mimeType: 'image/png',
      })),
    );
  } finally {
    await PdfPageImage.close(path);
  }
};

export const pageImages = {
  renderPages: withErrorCode('page-images-failed', renderPages),
};

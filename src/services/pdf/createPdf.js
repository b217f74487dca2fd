import {
  UserFacingError,
  buildDocumentName,
  buildFileName,
  fitPageSize,
  getPageMargin,
  renderDocument,
} from '@chalkbill/core';
import { attachImages } from './renderHtml.js';

async function printPdf(pdfPrinter, { document, media, ...options }) {
  const { format, purpose } = options;
  const printableDocument = attachImages(document, media);
  const printJob = {
    html: renderDocument(printableDocument, options),
    ...fitPageSize(printableDocument, options),
    margin: getPageMargin(format),
  };
  try {
    const printedBase64 = await pdfPrinter.printHtml(printJob);
    // Imported here so that pdf-lib is not evaluated at launch.
    const { finishPdf } = await import('./finishPdf.js');
    return await finishPdf(printedBase64, {
      title: buildDocumentName(document, { purpose }),
      author: document.businessSnapshot.name,
      number: document.number,
      format,
      pdfPrinter,
    });
  } catch (cause) {
    throw new UserFacingError(
      'pdf-failed',
      "Couldn't make the PDF. Please try again.",
      { cause },
    );
  }
}

/**
 * Prints `request` (`{document, media, format, locale, sourceEstimate?, purpose?}`)
 * to a named temporary file. The caller counts the export after it resolves.
 */
export async function createPdf({ pdfPrinter, files }, request) {
  const { base64, pageCount } = await printPdf(pdfPrinter, request);
  const fileName = buildFileName(request.document, {
    purpose: request.purpose,
  });
  const file = await files.writeTemporaryFile({
    fileName,
    mimeType: 'application/pdf',
    base64,
  });
  return { file, fileName, base64, pageCount };
}

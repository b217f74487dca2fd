import { createPdf } from '../../src/services/pdf/index.js';

const files = {
  writeTemporaryFile: async ({ fileName, mimeType }) => ({
    uri: `memory:${fileName}`,
    mimeType,
  }),
};

/** Runs the app's PDF export on `pdfPrinter` without writing a file. */
export async function exportSamplePdf(pdfPrinter, request) {
  const pdf = await createPdf(
    { pdfPrinter, files },
    { format: 'a4', locale: 'en-US', media: [], ...request },
  );
  return { ...pdf, byteCount: Buffer.byteLength(pdf.base64, 'base64') };
}

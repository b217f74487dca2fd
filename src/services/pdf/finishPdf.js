import { PDFDocument, ParseSpeeds } from '@cantoo/pdf-lib';
import { stampFooters } from './stampFooters.js';

// pdf-lib yields with a timer between batches of objects, which costs a frame on a phone.
const OBJECTS_PER_TICK = ParseSpeeds.Fast;

/** Adds metadata and footers to the printer's output and compresses it. */
export async function finishPdf(printedBase64, { title, author, ...footer }) {
  const pdf = await PDFDocument.load(printedBase64, {
    parseSpeed: OBJECTS_PER_TICK,
  });
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setAuthor(author);
  pdf.setCreator('Chalkbill');
  pdf.setProducer('Chalkbill');

  const pageCount = pdf.getPageCount();
  if (pageCount > 1) {
    await stampFooters(pdf, footer);
  }
  const base64 = await pdf.saveAsBase64({
    useObjectStreams: true,
    objectsPerTick: OBJECTS_PER_TICK,
  });
  return { base64, pageCount };
}

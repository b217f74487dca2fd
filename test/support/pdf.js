import { once } from 'node:events';
import { MessageChannel, Worker } from 'node:worker_threads';
import pdfWorkerPath from './pdfWorkerPath.cjs';

// pdf.js ships only as an ES module, which Jest cannot load in its own thread.
let worker = null;

const runInWorker = async (operation, pdf, options) => {
  worker ??= new Worker(pdfWorkerPath);
  worker.unref();
  const data = new Uint8Array(Buffer.from(pdf, 'base64'));
  const { port1: resultPort, port2: replyPort } = new MessageChannel();
  worker.postMessage({ operation, data, options, replyPort }, [replyPort]);
  const [reply] = await once(resultPort, 'message');
  resultPort.close();

  const { result, error } = JSON.parse(reply);
  if (error) {
    throw new Error(`Could not ${operation} the PDF: ${error}`);
  }
  return result;
};

/**
 * @param pdf a Buffer or a base64 string
 * @returns `{title, text, pages: [{width, height, text, items}]}`. Sizes are in
 *   points, and an item's `y` is its baseline's distance from the page's top.
 */
export const readPdf = pdf => runInWorker('read', pdf);

export const readPdfText = async pdf => (await readPdf(pdf)).text;

/** One PNG Buffer for each page, at `scale` pixels a point. */
export const renderPdfPages = async (pdf, { scale = 1.5 } = {}) => {
  const pages = await runInWorker('render', pdf, { scale });
  return pages.map(page => Buffer.from(page, 'base64'));
};

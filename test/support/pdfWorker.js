import { fileURLToPath } from 'node:url';
import { parentPort } from 'node:worker_threads';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

// Page numbers are stamped in Helvetica, which PDFs do not embed.
const standardFontDataUrl = fileURLToPath(
  new URL('standard_fonts/', import.meta.resolve('pdfjs-dist/package.json')),
);

const mapPages = (pdf, mapPage) =>
  Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) =>
      pdf.getPage(index + 1).then(mapPage),
    ),
  );

const readPage = async page => {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return {
    width,
    height,
    text: items.map(item => item.str + (item.hasEOL ? '\n' : '')).join(''),
    items: items
      .filter(item => item.str.trim())
      .map(item => ({
        text: item.str,
        x: item.transform[4],
        y: height - item.transform[5],
        width: item.width,
        height: item.height,
      })),
  };
};

const OPERATIONS = {
  read: async pdf => {
    const { info } = await pdf.getMetadata();
    const pages = await mapPages(pdf, readPage);
    const text = pages.map(page => page.text).join('\n');
    return { title: info.Title, text, pages };
  },
  render: (pdf, { scale }) =>
    mapPages(pdf, async page => {
      const viewport = page.getViewport({ scale });
      const { canvas } = pdf.canvasFactory.create(
        viewport.width,
        viewport.height,
      );
      await page.render({ canvas, viewport }).promise;
      return canvas.toBuffer('image/png').toString('base64');
    }),
};

parentPort.on('message', async ({ operation, data, options, replyPort }) => {
  const loadingTask = getDocument({ data, standardFontDataUrl });
  try {
    const pdf = await loadingTask.promise;
    const result = await OPERATIONS[operation](pdf, options);
    replyPort.postMessage(JSON.stringify({ result }));
  } catch (error) {
    replyPort.postMessage(JSON.stringify({ error: error.message }));
  } finally {
    await loadingTask.destroy();
  }
});

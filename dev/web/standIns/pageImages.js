import pdfWorkerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { createFile, readBlob } from './files.js';

const IMAGE_WIDTH = 1600;

const renderPage = async page => {
  const scale = IMAGE_WIDTH / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = IMAGE_WIDTH;
  canvas.height = Math.round(viewport.height);
  await page.render({ canvas, viewport }).promise;

  const blob = await new Promise(resolve =>
    canvas.toBlob(resolve, 'image/png'),
  );
  return createFile(blob, `page-${page.pageNumber}.png`);
};

export const pageImages = {
  renderPages: async pdfFile => {
    const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
    GlobalWorkerOptions.workerSrc = pdfWorkerUrl;

    const blob = await readBlob(pdfFile.uri);
    const pdf = await getDocument({ data: await blob.arrayBuffer() }).promise;
    try {
      return await Promise.all(
        Array.from({ length: pdf.numPages }, (_, index) =>
          pdf.getPage(index + 1).then(renderPage),
        ),
      );
    } finally {
      await pdf.destroy();
    }
  },
};

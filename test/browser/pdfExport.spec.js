import { loadImage } from '@napi-rs/canvas';
import { createPageImages, createPdf } from '../../src/services/pdf/index.js';
import { renderPdfPages } from '../support/pdf.js';
import { expect, test } from '../support/pdfFixtures.js';
import {
  createSampleDocument,
  createSampleLines,
} from '../support/sampleDocuments.js';
import { createSamplePhoto } from '../support/sampleImages.js';

const TWO_PAGE_REQUEST = {
  document: createSampleDocument({ lines: createSampleLines(30) }),
  media: [],
  format: 'a4',
  locale: 'en-US',
};

function createServices(pdfPrinter) {
  const base64ByUri = new Map();
  const writeTemporaryFile = async ({ fileName, mimeType, base64 }) => {
    base64ByUri.set(fileName, base64);
    return { uri: fileName, mimeType };
  };
  const renderPages = async ({ uri }) => {
    const pngs = await renderPdfPages(base64ByUri.get(uri), { scale: 1 });
    return Promise.all(
      pngs.map((png, index) =>
        writeTemporaryFile({
          fileName: `${index}.png`,
          mimeType: 'image/png',
          base64: png.toString('base64'),
        }),
      ),
    );
  };
  const files = {
    writeTemporaryFile,
    readBase64: async uri => base64ByUri.get(uri),
    removeFile: async uri => base64ByUri.delete(uri),
  };
  return {
    services: { pdfPrinter, files, pageImages: { renderPages } },
    base64ByUri,
  };
}

const listImageWidths = ({ base64 }) =>
  [...atob(base64).matchAll(/\/Subtype \/Image\s+\/Width (\d+)/g)].map(match =>
    Number(match[1]),
  );

test('exports a two-page document as two named images, and no other file', async ({
  printer,
}) => {
  const { services, base64ByUri } = createServices(printer);

  const images = await createPageImages(services, TWO_PAGE_REQUEST);

  const expectedUris = [
    'Invoice INV-0007 - Alder & Finch Painting - page 1.png',
    'Invoice INV-0007 - Alder & Finch Painting - page 2.png',
  ];
  expect(images.map(image => image.uri)).toEqual(expectedUris);
  expect([...base64ByUri.keys()]).toEqual(expectedUris);
  const { width, height } = await loadImage(
    Buffer.from(base64ByUri.get(images[1].uri), 'base64'),
  );
  expect(height / width).toBeCloseTo(Math.SQRT2);
});

for (const [format, expectedWidth] of [
  ['a4', 1200],
  ['mobile', 480],
]) {
  test(`prints a photo at ${expectedWidth} px on ${format}, and skips a missing one`, async ({
    exportPdf,
  }) => {
    const media = [
      createSamplePhoto('photo', { width: 1200, height: 900 }),
      null,
    ];

    const pdf = await exportPdf(
      { printedPhotoIds: ['deleted', 'photo'] },
      { media, format },
    );

    expect(listImageWidths(pdf)).toEqual([expectedWidth]);
  });
}

const FAULTY_PRINTS = {
  fails: () => Promise.reject(new Error('Print timed out')),
  'returns a truncated file': async () => btoa('%PDF-1.4\n1 0 obj\n<<'),
};

for (const [fault, printHtml] of Object.entries(FAULTY_PRINTS)) {
  test(`a print that ${fault} gives an error and no file`, async () => {
    const { services, base64ByUri } = createServices({ printHtml });

    await expect(createPdf(services, TWO_PAGE_REQUEST)).rejects.toMatchObject({
      code: 'pdf-failed',
    });
    expect(base64ByUri.size).toBe(0);
  });
}

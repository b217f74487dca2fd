import PdfPageImage from '@dariyd/react-native-pdf-page-image';
import {
  readFakeFile,
  writeFakeFile,
} from '../../test/native/fakes/fileSystem.js';
import { files } from './files.js';
import { pageImages } from './pageImages.js';

const PDF_FILE = { uri: 'file:///Invoice%20INV-0007.pdf' };
const PAGE_PATHS = ['/app/cache/a.png', '/app/cache/b.png'];

beforeEach(() => {
  writeFakeFile('/Invoice INV-0007.pdf', '%PDF');
  PdfPageImage.generateAllPages.mockImplementation(async pdfPath => {
    readFakeFile(pdfPath);
    PAGE_PATHS.forEach((path, index) =>
      writeFakeFile(path, `page ${index + 1}`),
    );
    return PAGE_PATHS.map(path => ({ uri: `file://${path}` }));
  });
  PdfPageImage.close.mockImplementation(() =>
    Promise.all(PAGE_PATHS.map(path => files.removeFile(`file://${path}`))),
  );
});

test('returns the pages in order, in files that survive closing the PDF', async () => {
  const pages = await pageImages.renderPages(PDF_FILE);

  expect(
    await Promise.all(pages.map(page => files.readBase64(page.uri))),
  ).toEqual([btoa('page 1'), btoa('page 2')]);
});

test('rejects when the library cannot open the PDF', async () => {
  await expect(
    pageImages.renderPages({ uri: 'file:///missing.pdf' }),
  ).rejects.toMatchObject({ code: 'page-images-failed' });
});

test('closes the PDF after a failure', async () => {
  PdfPageImage.generateAllPages.mockRejectedValueOnce(
    new Error('INTERNAL_ERROR'),
  );

  await Promise.allSettled([pageImages.renderPages(PDF_FILE)]);

  expect(PdfPageImage.close).toHaveBeenCalledWith('/Invoice INV-0007.pdf');
});

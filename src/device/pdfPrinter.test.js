import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import {
  clearFakeFiles,
  listFakeFiles,
  writeFakeFile,
} from '../../test/native/fakes/fileSystem.js';
import { pdfPrinter } from './pdfPrinter.js';

const JOB = {
  html: '<html><head></head><body>Total</body></html>',
  width: 595,
  height: 842,
  margin: { top: 1, right: 2, bottom: 3, left: 0 },
};

const writeOutput = content => {
  const filePath = '/app/cache/output.pdf';
  writeFakeFile(filePath, content);
  return { filePath, base64: '', numberOfPages: '1' };
};

const hangNextJob = () =>
  generatePDF.mockReturnValueOnce(new Promise(() => {}));

beforeEach(() => {
  jest.useFakeTimers();
  clearFakeFiles();
  generatePDF.mockImplementation(async () => writeOutput('%PDF'));
});

test('returns the PDF as base64', async () => {
  expect(await pdfPrinter.printHtml(JOB)).toBe(btoa('%PDF'));
});

test('leaves no copy of the PDF', async () => {
  await pdfPrinter.printHtml(JOB);

  expect(listFakeFiles()).toEqual([]);
});

test('sets margins by padding on iOS and by @page on Android', async () => {
  await pdfPrinter.printHtml(JOB);

  expect(generatePDF).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      android: {
        html: '<html><head><style>@page{margin:1pt 2pt 3pt 0pt}</style></head><body>Total</body></html>',
      },
      ios: {
        html: JOB.html,
        bgColor: '#FFFFFF',
        shouldPrintBackgrounds: true,
        paddingTop: 1,
        paddingRight: 2,
        paddingBottom: 3,
        paddingLeft: 0,
      },
    }),
  });
});

test('starts a job only after the previous one settles', async () => {
  hangNextJob();
  const results = Promise.allSettled([
    pdfPrinter.printHtml(JOB),
    pdfPrinter.printHtml(JOB),
  ]);

  await jest.advanceTimersByTimeAsync(30000);
  expect(generatePDF).toHaveBeenCalledTimes(1);

  await jest.runAllTimersAsync();
  expect((await results)[1].status).toBe('fulfilled');
});

test('rejects a job that never settles', async () => {
  hangNextJob();

  const [result] = await Promise.allSettled([
    pdfPrinter.printHtml(JOB),
    jest.runAllTimersAsync(),
  ]);

  expect(result.reason.code).toBe('pdf-failed');
});

test.each([
  ['rejects', () => Promise.reject(new Error('PDF_WRITE_FAILED'))],
  ['resolves without writing', async () => ({ filePath: '/missing.pdf' })],
  ['writes an empty file', async () => writeOutput('')],
])('rejects when the library %s', async (description, implementation) => {
  generatePDF.mockImplementationOnce(implementation);

  await expect(pdfPrinter.printHtml(JOB)).rejects.toMatchObject({
    code: 'pdf-failed',
  });
});

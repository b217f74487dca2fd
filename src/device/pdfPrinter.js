import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { createMutex } from '../repositories/mutex.js';
import { withErrorCode } from './errors.js';
import { fs, removePath } from './fileSystem.js';

// Above Android's own 30 s. iOS has no timeout and hangs when a load fails.
const PRINT_TIMEOUT_MS = 35000;

// From iOS 18.2 an @page rule can replace the native margins, so there is none.
const createIosOptions = (html, { top, right, bottom, left }) => ({
  html,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
  paddingTop: top,
  paddingRight: right,
  paddingBottom: bottom,
  paddingLeft: left,
});

// Android ignores the padding options.
const createAndroidOptions = (html, { top, right, bottom, left }) => ({
  html: html.replace(
    '</head>',
    `<style>@page{margin:${top}pt ${right}pt ${bottom}pt ${left}pt}</style></head>`,
  ),
});

const createOptions = Platform.select({
  ios: createIosOptions,
  android: createAndroidOptions,
});

const printHtml = async ({ html, width, height, margin }) => {
  const { filePath } = await pTimeout(
    generatePDF({ ...createOptions(html, margin), width, height }),
    { milliseconds: PRINT_TIMEOUT_MS },
  );
  // Reading the file also detects a failed write, which iOS does not report.
  const base64 = await fs.readFile(filePath, 'base64');
  await removePath(filePath);
  if (base64 === '') {
    throw new Error('generatePDF wrote an empty file.');
  }
  return base64;
};

// A concurrent call overwrites the running job's state on both platforms.
const runExclusive = createMutex();

export const pdfPrinter = {
  printHtml: withErrorCode('pdf-failed', job =>
    runExclusive(() => printHtml(job)),
  ),
};

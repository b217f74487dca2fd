import { chromium } from 'playwright-core';
import { getLaunchOptions } from '../chromium.js';

const POINTS_PER_INCH = 72;

const toInches = points => `${points / POINTS_PER_INCH}in`;

/** The `pdfPrinter` service on the local Chromium, launched by the first print. */
export const createPdfPrinter = () => {
  let browserPromise = null;

  const printHtml = async ({ html, width, height, margin = {} }) => {
    browserPromise ??= chromium.launch({
      ...getLaunchOptions(),
      // The caller closes the printer; Playwright's handler would exit first.
      handleSIGINT: false,
    });
    const browser = await browserPromise;
    // Offline, as a phone may be: a document that needs a request prints wrong.
    const page = await browser.newPage({
      offline: true,
      javaScriptEnabled: false,
    });
    try {
      await page.setContent(html);
      const pdf = await page.pdf({
        width: toInches(width),
        height: toInches(height),
        margin: Object.fromEntries(
          Object.entries(margin).map(([side, size]) => [side, toInches(size)]),
        ),
        printBackground: true,
      });
      return pdf.toString('base64');
    } finally {
      await page.close();
    }
  };

  const close = async () => {
    const browser = await browserPromise;
    await browser?.close();
  };

  return { printHtml, close };
};

import { renderHtml } from '../../src/services/pdf/index.js';
import { expect, test } from '../support/fixtures.js';
import {
  createSampleDocument,
  createSampleLines,
} from '../support/sampleDocuments.js';

for (const format of ['letter', 'mobile']) {
  test(`the ${format} preview shows all 60 lines within a phone's width`, async ({
    browser,
  }) => {
    const document = createSampleDocument({ lines: createSampleLines(60) });
    const page = await browser.newPage({
      viewport: { width: 320, height: 568 },
      isMobile: true,
    });

    await page.setContent(
      renderHtml({ document, media: [], format, locale: 'en-US' }),
    );

    await expect(page.locator('.line:visible')).toHaveCount(60);
    const overflowPx = await page.evaluate(
      () =>
        window.document.documentElement.scrollWidth -
        window.visualViewport.width,
    );
    expect(overflowPx).toBeLessThan(1);
    await page.close();
  });
}

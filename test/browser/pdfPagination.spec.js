import { getPageMargin, templates } from '@chalkbill/core';
import { readPdf } from '../support/pdf.js';
import { expect, test } from '../support/pdfFixtures.js';
import {
  createDetailedDocument,
  createSampleDocument,
} from '../support/sampleDocuments.js';
import { createSampleLogo } from '../support/sampleImages.js';
import { exportSamplePdf } from '../support/samplePdf.js';

// iOS fits 1.25 CSS pixels in a point, where Chromium fits 4/3.
const IOS_PAGE_SCALE = 1.25 / (4 / 3);
// iOS ignores `avoid` as a value of these two properties.
const IOS_BREAK_STYLE =
  '<style>* { break-before: auto !important; break-after: auto !important; }</style>';

const scaleToIos = sizes =>
  Object.fromEntries(
    Object.entries(sizes).map(([name, size]) => [name, size * IOS_PAGE_SCALE]),
  );

const createIosLikePrinter = printer => ({
  printHtml: ({ html, margin, ...size }) =>
    printer.printHtml({
      html: html.replace('</head>', `${IOS_BREAK_STYLE}</head>`),
      margin: scaleToIos(margin),
      ...scaleToIos(size),
    }),
});

const createLines = lineCount =>
  Array.from({ length: lineCount }, (_, index) => ({
    description: `Start ${index}\nEnd ${index}`,
    quantity: 1,
    unit: 'each',
    unitPrice: 1000,
  }));

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

const readFooter = page =>
  page.items
    .filter(item => item.y > page.height - getPageMargin('a4').bottom)
    .map(item => item.text)
    .join('');

const readTopRow = page => {
  const topY = Math.min(...page.items.map(item => item.y));
  return page.items
    .filter(item => item.y === topY)
    .map(item => item.text.replaceAll(' ', ''))
    .join('');
};

for (const { id: templateId, name } of templates) {
  test.describe(name, () => {
    test('prints 60 lines as whole rows with one totals block', async ({
      exportPdf,
    }) => {
      const { text, pages } = await exportPdf({
        templateId,
        lines: createLines(60),
      });

      expect(countMatches(text, /Start \d+/g)).toBe(60);
      for (const page of pages) {
        const rowCount = countMatches(page.text, /Start \d+/g);
        expect(countMatches(page.text, /End \d+/g)).toBe(rowCount);
        expect(countMatches(page.text, /\$10\.00/g)).toBe(2 * rowCount);
      }
      expect(countMatches(text, /Subtotal/g)).toBe(1);
      expect(pages.at(-1).text).toMatch(
        /Subtotal\s+\$600\.00\s+Total\s+\$600\.00/,
      );
    });

    test('repeats the column headings above the rows of each page', async ({
      exportPdf,
    }) => {
      const { pages } = await exportPdf({ templateId, lines: createLines(60) });

      expect(pages.length).toBeGreaterThan(2);
      for (const page of pages.slice(1)) {
        expect(readTopRow(page)).toMatch(/Description.*Amount/i);
      }
    });

    test('flows a description longer than a page, from the first page on', async ({
      exportPdf,
    }) => {
      const lines = [
        { ...createLines(1)[0], description: 'Sand\n'.repeat(150) },
      ];

      const { text, pages } = await exportPdf({ templateId, lines });

      expect(pages[0].text).toContain('Sand');
      expect(countMatches(text, /Sand/g)).toBe(150);
    });

    test('fits a 12-line Mobile PDF on one page, at the scale of iOS', async ({
      printer,
    }) => {
      const document = createDetailedDocument({ templateId, lineCount: 12 });

      const { pageCount } = await exportSamplePdf(
        createIosLikePrinter(printer),
        { document, media: [createSampleLogo()], format: 'mobile' },
      );

      expect(pageCount).toBe(1);
    });

    for (const format of ['letter', 'mobile']) {
      test(`prints unbroken text in full on ${format}`, async ({
        exportPdf,
      }) => {
        const { text } = await exportPdf(
          {
            templateId,
            orderNumber: 'Ä'.repeat(100),
            notes: 'Ö'.repeat(500),
            clientSnapshot: { name: 'Ü'.repeat(200) },
            lines: [
              {
                description: 'Ñ'.repeat(300),
                quantity: 99999,
                unit: 'É'.repeat(30),
                unitPrice: 99999999,
              },
            ],
          },
          { format },
        );

        const counts = [/Ä/g, /Ö/g, /Ü/g, /Ñ/g, /É/g].map(pattern =>
          countMatches(text, pattern),
        );
        expect(counts).toEqual([100, 500, 200, 300, 30]);
      });
    }
  });
}

test('keeps the totals together on the last page as lines cross a page edge', async ({
  exportPdf,
}) => {
  const pageCounts = new Set();
  for (let lineCount = 10; lineCount <= 17; lineCount += 1) {
    const { pages } = await exportPdf({
      lines: createLines(lineCount),
      taxRatePct: 10,
    });

    expect(pages.at(-1).text).toMatch(/Subtotal.+Tax 10%.+Total/s);
    pageCounts.add(pages.length);
  }
  expect([...pageCounts]).toEqual([1, 2]);
});

test('keeps the last line with the totals under the break rules of iOS', async ({
  printer,
}) => {
  const pageCounts = new Set();
  for (let lineCount = 8; lineCount <= 13; lineCount += 1) {
    const { base64 } = await exportSamplePdf(createIosLikePrinter(printer), {
      document: createSampleDocument({ lines: createLines(lineCount) }),
    });
    const { pages } = await readPdf(base64);

    const totalsPage = pages.find(page => page.text.includes('Subtotal'));
    expect(totalsPage.text).toContain(`Start ${lineCount - 1}`);
    pageCounts.add(pages.length);
  }
  expect([...pageCounts]).toEqual([1, 2]);
});

test('trailing line breaks add no blank page', async ({ exportPdf }) => {
  const { pages } = await exportPdf({ notes: `Thanks${'\n'.repeat(200)}` });

  expect(pages).toHaveLength(1);
});

for (const number of ['INV-0007', 'СЧЁТ-0007', '請求-0007', 'חשבונית']) {
  test(`stamps ${number} and the page number on every page`, async ({
    exportPdf,
  }) => {
    const { pages } = await exportPdf({ number, lines: createLines(20) });

    expect(pages.map(readFooter)).toEqual([
      `${number}Page 1 of 2`,
      `${number}Page 2 of 2`,
    ]);
  });
}

test('stamps nothing on a single page', async ({ exportPdf }) => {
  expect((await exportPdf()).text).not.toContain('Page 1');
});

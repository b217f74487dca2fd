import { readPdf } from '../../test/support/pdf.js';
import { createPdfPrinter } from './pdfPrinter.js';

const printer = createPdfPrinter();

afterAll(() => printer.close());

test('page size and margins are in points', async () => {
  const pdf = await printer.printHtml({
    html: '<body style="margin: 0">Total</body>',
    width: 612,
    height: 792,
    margin: { top: 36, right: 36, bottom: 36, left: 54 },
  });

  const { pages } = await readPdf(pdf);

  expect(pages).toMatchObject([
    {
      width: 612,
      height: 792,
      items: [{ text: 'Total', x: expect.closeTo(54) }],
    },
  ]);
});

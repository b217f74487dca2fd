import { expect, test } from '../support/pdfFixtures.js';

const createLine = fields => ({
  description: 'Work',
  quantity: 1,
  unit: '',
  unitPrice: 1000,
  ...fields,
});

const findX = (pdf, text) =>
  pdf.pages[0].items.find(item => item.text.includes(text)).x;

for (const format of ['a4', 'mobile']) {
  test.describe(format, () => {
    test('prints notes exactly as typed', async ({ exportPdf }) => {
      const notes = 'Fill gaps <3 mm\nColour <to be agreed>';

      expect((await exportPdf({ notes }, { format })).text).toContain(notes);
    });

    test('prints exact line totals and their sum', async ({ exportPdf }) => {
      const lines = [
        createLine({ quantity: 4.1, unitPrice: 6525 }),
        createLine({ quantity: 2.3, unitPrice: 1325 }),
      ];

      const { text } = await exportPdf({ lines }, { format });

      expect(text).toMatch(/\$267\.53.+\$30\.48.+Total\s+\$298\.01/s);
    });

    test('prints other scripts as real text', async ({ exportPdf }) => {
      const descriptions = ['Покраска стен', 'Βάψιμο', '外壁塗装', 'צביעה'];
      const lines = descriptions.map(description =>
        createLine({ description }),
      );

      const { text } = await exportPdf({ lines }, { format });

      expect(descriptions.filter(typed => !text.includes(typed))).toEqual([]);
    });

    test('lays out a right-to-left description from the right', async ({
      exportPdf,
    }) => {
      const lines = [createLine({ description: 'צביעת PVC קירות' })];

      const pdf = await exportPdf({ lines }, { format });

      expect(findX(pdf, 'צביעת')).toBeGreaterThan(findX(pdf, 'PVC'));
      expect(findX(pdf, 'PVC')).toBeGreaterThan(findX(pdf, 'קירות'));
    });

    test('keeps the price after a right-to-left unit', async ({
      exportPdf,
    }) => {
      const lines = [
        createLine({ quantity: 3, unit: 'שעות', unitPrice: 4500 }),
      ];

      const pdf = await exportPdf({ lines }, { format });

      expect(findX(pdf, '45.00')).toBeGreaterThan(findX(pdf, 'שעות'));
    });
  });
}

test('prints a number with a slash, and keeps the slash out of the file name', async ({
  exportPdf,
}) => {
  const { text, fileName } = await exportPdf({ number: '2027/0012' });

  expect(text).toContain('2027/0012');
  expect(fileName).toBe('Invoice 2027-0012 - Alder & Finch Painting.pdf');
});

test('sets the title in the metadata', async ({ exportPdf }) => {
  const { title } = await exportPdf({ businessSnapshot: { name: 'Малярка' } });

  expect(title).toBe('Invoice INV-0007 - Малярка');
});

test('the Mobile PDF opens with the amount due', async ({ exportPdf }) => {
  const { text } = await exportPdf({}, { format: 'mobile' });

  expect(text).toMatch(/^Alder & Finch Painting\s+Amount due\s+\$120\.00/);
});

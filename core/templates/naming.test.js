import { createSampleDocument } from '../../test/support/sampleDocuments.js';
import { buildFileName } from './naming.js';

const nameFile = ({ name = 'Business', ...overrides }, options) =>
  buildFileName(
    createSampleDocument({ businessSnapshot: { name }, ...overrides }),
    options,
  );

test('joins the title, number and business', () => {
  expect(nameFile({})).toBe('Invoice INV-0007 - Business.pdf');
});

test('names a receipt', () => {
  expect(nameFile({}, { purpose: 'receipt' })).toBe(
    'Receipt INV-0007 - Business.pdf',
  );
});

test('replaces reserved and control characters', () => {
  expect(
    nameFile({ number: '2027/0012', name: 'A\\B: 100%\r\n#1\u202e Ltd.' }),
  ).toBe('Invoice 2027-0012 - A-B- 100- -1 Ltd.pdf');
});

test('keeps other scripts', () => {
  expect(nameFile({ name: 'مؤسسة النور' })).toBe(
    'Invoice INV-0007 - مؤسسة النور.pdf',
  );
});

test('truncates by bytes without splitting a character', () => {
  expect(nameFile({ name: '🎨'.repeat(100) })).toBe(
    `Invoice INV-0007 - ${'🎨'.repeat(40)}.pdf`,
  );
});

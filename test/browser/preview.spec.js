import { loadImage } from '@napi-rs/canvas';
import { openClientDocument } from '../support/documentPage.js';
import { expect, test } from '../support/fixtures.js';
import { getAdmin, listEmails, readPdf } from '../support/index.js';

const createLines = count =>
  Array.from({ length: count }, (_, index) => ({
    description: `Paint room ${index + 1}`,
    quantity: 1,
    unitPrice: 1000,
  }));

const openPreview = async (phone, document) => {
  const screen = await openClientDocument(phone, document);
  await screen.tapButton('Preview');
  return {
    ...screen,
    exportFiles: async (name, fileCount) => {
      await screen.tapButton('Export');
      return phone.receiveSharedFiles(() => screen.tapButton(name), fileCount);
    },
  };
};

test('a two-page document exports as two images for one export', async ({
  phone,
  page,
}) => {
  const screen = await openPreview(phone, { lines: createLines(28) });

  const files = await screen.exportFiles(/^Images/, 2);

  expect(files[0].fileName).not.toBe(files[1].fileName);
  expect(files[0].content.equals(files[1].content)).toBe(false);
  for (const { content } of files) {
    expect((await loadImage(content)).width).toBeGreaterThan(1200);
  }
  await screen.tapButton('Export');
  await expect(page.getByText('2 of 3 free sends')).toBeVisible();
  const [pdf] = await phone.receiveSharedFiles(() =>
    screen.tapButton(/^Print PDF/),
  );
  expect((await readPdf(pdf.content)).pages).toHaveLength(2);
});

test('the Print PDF is on the chosen paper', async ({ phone }) => {
  const screen = await openPreview(phone);
  await screen.tapButton('Paper: Letter');
  await screen.getOption(/^A4/).click();

  const [file] = await screen.exportFiles(/^Print PDF/);

  const [{ width, height }] = (await readPdf(file.content)).pages;
  expect(height / width).toBeCloseTo(297 / 210, 2);
});

test('a Draft keeps its chosen template, which can become the default', async ({
  phone,
}) => {
  const screen = await openPreview(phone);
  await screen.getOption('Docket').click();

  await screen.tapButton('Make default');
  await screen.tapButton('Back');
  await screen.tapButton('Preview');

  await expect(screen.getOption('Docket')).toBeChecked();
  const profileRef = getAdmin().firestore.doc(
    `users/${screen.account.uid}/profile/profile`,
  );
  await expect
    .poll(async () => (await profileRef.get()).get('defaultTemplateId'))
    .toBe('docket');
});

test('a free owner previews a locked template without changing the document', async ({
  phone,
  page,
}) => {
  const screen = await openPreview(phone);
  const frame = page.getByTitle('Preview of INV-0001');
  const classicHtml = await frame.getAttribute('srcdoc');

  await screen.getOption('Banner, locked').click();

  await expect(frame).not.toHaveAttribute('srcdoc', classicHtml);
  await expect(frame.contentFrame().getByText('Paint hallway')).toBeVisible();
  await screen.tapButton('Back');
  await screen.tapButton('Preview');
  await expect(screen.getOption('Classic')).toBeChecked();
});

test('without Pro, a premium document goes out in a basic template and keeps its own', async ({
  phone,
}) => {
  const screen = await openPreview(phone, { templateId: 'studio' });

  await screen.tapButton('Send');
  await screen.sendEmail();
  await screen.tapButton('Use Classic');

  await expect(screen.status).toContainText('Outstanding');
  expect(await listEmails(screen.clientAddress)).toHaveLength(1);
  await screen.tapButton('Preview');
  await expect(screen.getOption('Studio, locked')).toBeChecked();
});

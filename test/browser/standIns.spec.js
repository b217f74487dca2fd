import { expect, test } from '../support/fixtures.js';
import { createEmailAddress, readPdf } from '../support/index.js';

const TWO_PAGE_JOB = {
  html: '<p style="break-after: page">First page</p><p>Second page</p>',
  width: 612,
  height: 792,
  margin: { top: 36, right: 36, bottom: 36, left: 36 },
};

const requestCode = page =>
  page.evaluate(
    email =>
      window.devPhone.services.api.requestCode({ email }).then(
        () => 'sent',
        error => error.code,
      ),
    createEmailAddress(),
  );

const pickPhoto = async (phone, file) => {
  const chooser = phone.page.waitForEvent('filechooser');
  const result = phone.page.evaluate(() =>
    window.devPhone.services.photos.pickPhotos({ limit: 1 }).then(
      ([photo]) => photo,
      error => ({ errorCode: error.code }),
    ),
  );
  await (await chooser).setFiles(file);
  return result;
};

test('airplane mode blocks the functions until it is off, across a restart', async ({
  phone,
  page,
}) => {
  await phone.setAirplaneMode(true);
  await phone.restart();
  expect(await requestCode(page)).toBe('offline');

  await phone.setAirplaneMode(false);
  expect(await requestCode(page)).toBe('sent');
});

test('the printer makes a PDF of the requested size in airplane mode', async ({
  phone,
  page,
}) => {
  await phone.setAirplaneMode(true);

  const base64 = await page.evaluate(
    job => window.devPhone.services.pdfPrinter.printHtml(job),
    TWO_PAGE_JOB,
  );

  expect((await readPdf(base64)).pages).toMatchObject([
    { text: 'First page', width: 612, height: 792 },
    { text: 'Second page', width: 612, height: 792 },
  ]);
});

test('sharing page images downloads one PNG for each page', async ({
  phone,
  page,
}) => {
  const sharePageImages = () =>
    page.evaluate(async job => {
      const { files, pageImages, pdfPrinter, share } = window.devPhone.services;
      const pdfFile = await files.writeTemporaryFile({
        fileName: 'job.pdf',
        mimeType: 'application/pdf',
        base64: await pdfPrinter.printHtml(job),
      });
      await share.shareFiles({ files: await pageImages.renderPages(pdfFile) });
    }, TWO_PAGE_JOB);

  const [first, second] = await phone.receiveSharedFiles(sharePageImages, 2);

  expect(first.content.toString('ascii', 1, 4)).toBe('PNG');
  expect(first.content.equals(second.content)).toBe(false);
});

test('the recorder meters the microphone and returns WebM audio', async ({
  page,
}) => {
  const base64 = await page.evaluate(async () => {
    const { files, recorder } = window.devPhone.services;
    await new Promise((resolve, reject) => {
      const onLevel = levelDb => levelDb > -30 && resolve();
      recorder.startRecording({ onLevel }).catch(reject);
    });
    return files.readBase64((await recorder.stopRecording()).uri);
  });

  expect(Buffer.from(base64, 'base64').toString('latin1')).toContain('webm');
});

test('a microphone that the browser blocks reads as denied', async ({
  phone,
  page,
}) => {
  await phone.setPermission('microphone', 'denied');

  const status = await page.evaluate(() =>
    window.devPhone.services.permissions.checkPermission('microphone'),
  );

  expect(status).toBe('denied');
});

test('a large photo is downscaled to 1600 px', async ({ phone, page }) => {
  await page.setViewportSize({ width: 2000, height: 1000 });
  const buffer = await page.screenshot({ type: 'jpeg' });

  const photo = await pickPhoto(phone, {
    name: 'site.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });

  expect(photo).toMatchObject({
    mimeType: 'image/jpeg',
    width: 1600,
    height: 800,
  });
});

test('a file that is no image is refused', async ({ phone }) => {
  const result = await pickPhoto(phone, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  expect(result).toEqual({ errorCode: 'invalid-image' });
});

test('saved media survives a restart', async ({ phone, page }) => {
  const mediaId = await page.evaluate(async () => {
    const { files, mediaStore } = window.devPhone.services;
    const file = await files.writeTemporaryFile({
      fileName: 'note.webm',
      mimeType: 'audio/webm',
      text: 'audio bytes',
    });
    return mediaStore.save(file, { ownerId: 'owner' });
  });

  await phone.restart();

  const content = await page.evaluate(async id => {
    const { files, mediaStore } = window.devPhone.services;
    return files.readBase64(await mediaStore.getUri(id));
  }, mediaId);
  expect(content).toBe(btoa('audio bytes'));
});

import { imageMeta } from 'image-meta';
import { expect, test } from '../support/fixtures.js';
import { model } from '../support/index.js';
import {
  createPhotoFile,
  openNewDocument,
} from '../support/newDocumentPage.js';

const waitForCallData = async (page, functionName) => {
  const request = await page.waitForRequest(`**/${functionName}`);
  return request.postDataJSON().data;
};

// react-native-web derives AppState changes from this event.
const emitForeground = page =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

const muteMicrophone = page =>
  page.evaluate(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async constraints => {
      const stream = await getUserMedia(constraints);
      stream.getAudioTracks()[0].enabled = false;
      return stream;
    };
  });

const choosePhotos = (phone, files) =>
  phone.chooseFiles(
    () => phone.page.getByRole('button', { name: 'Choose photos' }).click(),
    files,
  );

test.beforeEach(({ phone, account }) => phone.signIn(account));

test('draws the waveform from the microphone level', async ({ page }) => {
  const screen = await openNewDocument(page);
  await screen.recordButton.click();
  const countDistinctHeights = () =>
    page
      .getByTestId('waveform')
      .locator('line')
      .evaluateAll(
        bars => new Set(bars.map(bar => bar.getAttribute('y1'))).size,
      );
  await expect.poll(countDistinctHeights).toBeGreaterThan(5);
});

test('delivers the recorded audio bytes to the model endpoint', async ({
  page,
}) => {
  const screen = await openNewDocument(page);
  await screen.recordVoiceNote();
  const [{ audio }] = await Promise.all([
    waitForCallData(page, 'transcribe'),
    screen.giveConsent(),
  ]);
  await expect(screen.transcript).toBeVisible();

  const peakAmplitude = await page.evaluate(async base64 => {
    const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
    const decoded = await new AudioContext().decodeAudioData(bytes.buffer);
    return decoded
      .getChannelData(0)
      .reduce((peak, sample) => Math.max(peak, sample));
  }, audio.base64);
  const requests = await model.listRequests('/audio/transcriptions');
  expect(peakAmplitude).toBeGreaterThan(0.05);
  expect(requests.map(({ file }) => file.base64)).toContain(audio.base64);
});

test('delivers text, a corrected transcript and downscaled photo bytes to the model endpoint', async ({
  phone,
  page,
  account,
}) => {
  const screen = await openNewDocument(page);
  await screen.description.fill(`repaint 2 bedrooms\n${account.uid}`);
  await screen.recordVoiceNote();
  await screen.giveConsent();
  await screen.transcript.fill('and paint the hallway');
  await phone.chooseFiles(
    () => screen.getButton('Take photo').click(),
    createPhotoFile({ width: 3200, height: 2400 }),
  );
  await expect(screen.removePhotoButtons).toHaveCount(1);
  const [{ photos }] = await Promise.all([
    waitForCallData(page, 'generateDocument'),
    screen.getButton('Generate').click(),
  ]);
  await expect(screen.editorHeading).toBeVisible();

  const [{ body }] = await model.listRequests(account.uid);
  const [textPart, imagePart] = body.messages.at(-1).content;
  const [{ base64 }] = photos;
  expect(textPart.text).toContain('and paint the hallway');
  expect(imagePart.image_url.url).toBe(`data:image/jpeg;base64,${base64}`);
  expect(imageMeta(Buffer.from(base64, 'base64'))).toMatchObject({
    width: 1600,
    height: 1200,
  });
});

test('detects silence without uploading it', async ({ page }) => {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await muteMicrophone(page);
  const screen = await openNewDocument(page);
  await screen.recordVoiceNote();
  await expect(page.getByText("Couldn't hear that.")).toBeVisible();
  expect(requestUrls.filter(url => url.endsWith('/transcribe'))).toEqual([]);
});

test('keeps the recording for a retry after an empty transcript', async ({
  page,
}) => {
  await page.route(
    '**/transcribe',
    route => route.fulfill({ json: { result: { transcript: '' } } }),
    { times: 1 },
  );
  const screen = await openNewDocument(page);
  await screen.recordVoiceNote();
  await screen.giveConsent();
  await expect(page.getByText("Couldn't hear that.")).toBeVisible();

  await screen.getButton('Try again').click();
  await expect(screen.transcript).toHaveValue(/stand-in/);
});

test('refuses a fourth photo and keeps the three', async ({ phone, page }) => {
  const screen = await openNewDocument(page);
  await choosePhotos(phone, Array(3).fill(createPhotoFile()));
  await expect(screen.removePhotoButtons).toHaveCount(3);
  await screen.getButton('Choose photos').click();
  await expect(page.getByText('Add up to 3 photos.')).toBeVisible();
  await expect(screen.removePhotoButtons).toHaveCount(3);
});

test('refuses a file that is not an image', async ({ phone, page }) => {
  const screen = await openNewDocument(page);
  await choosePhotos(phone, {
    ...createPhotoFile(),
    buffer: Buffer.from('plain text'),
  });
  await expect(page.getByText("That file isn't a picture.")).toBeVisible();
  await expect(screen.removePhotoButtons).toHaveCount(0);
});

test('generates a job captured offline after a restart', async ({
  phone,
  page,
}) => {
  await phone.setAirplaneMode(true);
  const screen = await openNewDocument(page);
  await screen.description.fill('repaint 2 bedrooms');
  await choosePhotos(phone, createPhotoFile());
  await screen.recordVoiceNote();
  await screen.getButton('Play voice note').click();
  await expect(screen.getButton('Stop playing')).toBeVisible();
  await expect(screen.getButton('Play voice note')).toBeVisible();
  await expect(screen.getButton('Generate')).toBeDisabled();

  await phone.waitForStoredText('"audioId":"');
  await phone.restart();
  await phone.setAirplaneMode(false);
  await openNewDocument(page);
  await expect(screen.description).toHaveValue('repaint 2 bedrooms');
  await screen.getButton('Generate').click();
  const [request] = await Promise.all([
    waitForCallData(page, 'generateDocument'),
    screen.giveConsent(),
  ]);
  expect(request).toMatchObject({
    transcript: expect.stringContaining('stand-in'),
    photos: [{ mimeType: 'image/jpeg' }],
  });
  await expect(screen.editorHeading).toBeVisible();
});

for (const [permission, buttonName] of [
  ['microphone', /Record a voice note/],
  ['camera', 'Take photo'],
]) {
  test(`hides the input while the ${permission} is denied`, async ({
    phone,
    page,
  }) => {
    await phone.setPermission(permission, 'denied');
    const screen = await openNewDocument(page);
    await expect(screen.getButton('Open settings')).toBeVisible();
    await expect(screen.getButton(buttonName)).toBeHidden();

    await phone.setPermission(permission, 'undetermined');
    await emitForeground(page);
    await expect(screen.getButton(buttonName)).toBeVisible();
  });
}

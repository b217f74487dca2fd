import { createSamplePhoto } from './sampleImages.js';

/** A JPEG for `phone.chooseFiles`. */
export const createPhotoFile = (size = { width: 640, height: 480 }) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from(createSamplePhoto('photo', size).base64, 'base64'),
});

/** Opens New document from the tabs, and returns its locators and actions. */
export const openNewDocument = async page => {
  const getButton = name => page.getByRole('button', { name, exact: true });
  await getButton('New').click();

  return {
    getButton,
    description: page.getByRole('textbox', { name: 'Describe the job' }),
    transcript: page.getByRole('textbox', { name: 'What you said' }),
    recordButton: getButton(/Record a voice note/),
    removePhotoButtons: getButton(/Remove photo/),
    editorHeading: page.getByRole('heading', { name: 'New estimate' }),
    giveConsent: () => getButton('Agree and continue').click(),
    recordVoiceNote: async () => {
      await getButton(/Record a voice note/).click();
      await page
        .getByRole('timer')
        .filter({ hasNotText: /^0:0[01]/ })
        .waitFor();
      await getButton('Stop recording').click();
    },
  };
};

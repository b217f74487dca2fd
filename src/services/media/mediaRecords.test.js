import {
  createTestStore,
  saveTestDocument,
} from '../../../test/support/testStore.js';
import { markSent } from '../documents/index.js';
import { updateProfile } from '../profile/index.js';
import { readMedia, saveLogo, savePrintedPhoto } from './index.js';

const IMAGE = {
  uri: 'file:///source.png',
  mimeType: 'image/png',
  width: 1600,
  height: 1600,
};

// Models an incompressible square image: four base64 characters for each pixel.
const IMAGE_SERVICES = {
  images: {
    resizeImage: async (image, { maxDimension, mimeType }) => ({
      uri: String(maxDimension),
      mimeType,
      width: maxDimension,
      height: maxDimension,
    }),
  },
  files: {
    readBase64: async uri => 'AAAA'.repeat(Number(uri) ** 2),
    removeFile: async () => {},
  },
};

let store;

beforeEach(async () => {
  ({ store } = await createTestStore({ services: IMAGE_SERVICES }));
});

const getMedia = async id => (await store.dispatch(readMedia([id])))[id];

test.each([
  ['logo', saveLogo, 'image/png'],
  ['printed photo', savePrintedPhoto, 'image/jpeg'],
])(
  'a %s shrinks until its record fits 300 KB',
  async (_, saveImage, mimeType) => {
    const media = await getMedia(await store.dispatch(saveImage(IMAGE)));
    expect(JSON.stringify(media).length).toBeLessThanOrEqual(300000);
    expect([media.mimeType, media.thumbnail.mimeType]).toEqual([
      mimeType,
      mimeType,
    ]);
  },
);

test('a sent document still has its logo after the logo is replaced', async () => {
  const logoId = await store.dispatch(saveLogo(IMAGE));
  await store.dispatch(updateProfile({ logoId }));
  const { id } = await saveTestDocument(store);
  const { document } = await store.dispatch(
    markSent(id, { channel: 'manual' }),
  );
  await store.dispatch(
    updateProfile({ logoId: await store.dispatch(saveLogo(IMAGE)) }),
  );
  expect((await getMedia(document.businessSnapshot.logoId)).id).toBe(logoId);
});

import {
  createTestStore,
  saveTestDocument,
} from '../../../test/support/testStore.js';
import { readMedia } from '../media/index.js';
import { saveEditedDocument } from './saveEdits.js';

const URIS_BY_ID = { 'wall.jpg': 'file:///wall.jpg' };

const SERVICES = {
  mediaStore: { getUri: async id => URIS_BY_ID[id] ?? null },
  images: { resizeImage: async file => ({ ...file, width: 40, height: 30 }) },
  files: { readBase64: async () => 'AAAA' },
};

const saveWithPrintedPhotos = async () => {
  const { store } = await createTestStore({ services: SERVICES });
  const draft = await saveTestDocument(store, {
    jobInput: {
      text: '',
      transcript: '',
      audioId: null,
      photoIds: ['wall.jpg', 'missing.jpg'],
    },
  });
  const document = await store.dispatch(
    saveEditedDocument(draft, { shouldPrintPhotos: true }),
  );
  return { store, document };
};

it('stores a printed copy of each job photo that is on this phone', async () => {
  const { store, document } = await saveWithPrintedPhotos();

  const mediaById = await store.dispatch(readMedia(document.printedPhotoIds));

  expect(Object.values(mediaById)).toMatchObject([{ base64: 'AAAA' }]);
});

it('reuses the printed copies on a later save', async () => {
  const { store, document } = await saveWithPrintedPhotos();

  const saved = await store.dispatch(
    saveEditedDocument(document, { shouldPrintPhotos: true }),
  );

  expect(saved.printedPhotoIds).toEqual(document.printedPhotoIds);
});

it('takes the printed copies off the document when printing is turned off', async () => {
  const { store, document } = await saveWithPrintedPhotos();

  const saved = await store.dispatch(
    saveEditedDocument(document, { shouldPrintPhotos: false }),
  );

  expect(saved.printedPhotoIds).toEqual([]);
});

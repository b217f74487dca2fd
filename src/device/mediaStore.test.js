import { idSchema } from '@chalkbill/core';
import {
  clearFakeFiles,
  fakeFs,
  listFakeFiles,
} from '../../test/native/fakes/fileSystem.js';
import { files } from './files.js';
import { createMediaStore } from './mediaStore.js';

const mediaStore = createMediaStore('media');

const createRecording = () =>
  files.writeTemporaryFile({
    fileName: 'voice note.m4a',
    mimeType: 'audio/mp4',
    text: 'audio',
  });

const saveRecording = async ownerId =>
  mediaStore.save(await createRecording(), { ownerId });

beforeEach(clearFakeFiles);

test('keeps a copy that outlives the source', async () => {
  const source = await createRecording();
  const id = await mediaStore.save(source, { ownerId: 'ann' });

  await files.removeFile(source.uri);

  expect(await files.readBase64(await mediaStore.getUri(id))).toBe(
    btoa('audio'),
  );
});

test('returns a valid record id that ends in the extension', async () => {
  expect(idSchema.parse(await saveRecording('ann'))).toMatch(/\.m4a$/);
});

test('saves concurrently into a directory that does not exist yet', async () => {
  const ids = await Promise.all([saveRecording('ann'), saveRecording('ann')]);

  expect(await Promise.all(ids.map(mediaStore.getUri))).not.toContain(null);
});

test('has no URI for a removed file', async () => {
  const id = await saveRecording('ann');

  await mediaStore.remove(id);

  expect(await mediaStore.getUri(id)).toBeNull();
});

test('ignores the removal of a file that another phone holds', async () => {
  await expect(mediaStore.remove('ann_unknown.jpg')).resolves.toBeUndefined();
});

test("removeAll erases the owner's media and the temporary files", async () => {
  await saveRecording('ann');

  await mediaStore.removeAll('ann');

  expect(listFakeFiles()).toEqual([]);
});

test('removeAll keeps the files of an owner whose id has the same prefix', async () => {
  const id = await saveRecording('ann_2');

  await mediaStore.removeAll('ann');

  expect(await mediaStore.getUri(id)).not.toBeNull();
});

test('removeAll resolves when nothing was ever saved', async () => {
  await expect(mediaStore.removeAll('ann')).resolves.toBeUndefined();
});

test('rejects a failed copy', async () => {
  jest.spyOn(fakeFs, 'cp').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(saveRecording('ann')).rejects.toMatchObject({
    code: 'file-not-saved',
  });
});

import { fileURLToPath } from 'node:url';
import {
  clearFakeFiles,
  fakeFs,
  listFakeFiles,
  writeFakeFile,
} from '../../test/native/fakes/fileSystem.js';
import { files } from './files.js';
import { removeExpiredTemporaryFiles } from './temporaryFiles.js';

const HOUR_MS = 3600000;

const writeCsv = (text, fileName = 'clients.csv') =>
  files.writeTemporaryFile({ fileName, mimeType: 'text/csv', text });

beforeEach(clearFakeFiles);
afterEach(() => jest.useRealTimers());

test('writes base64 as bytes', async () => {
  const file = await files.writeTemporaryFile({
    fileName: 'a.pdf',
    mimeType: 'application/pdf',
    base64: btoa('%PDF'),
  });

  expect(await files.readBase64(file.uri)).toBe(btoa('%PDF'));
});

test.each(['Zoë,€5', ''])('writes the text "%s" as UTF-8', async text => {
  const file = await writeCsv(text);

  expect(await files.readBase64(file.uri)).toBe(
    Buffer.from(text).toString('base64'),
  );
});

test('percent-encodes the URI and keeps the name on disk', async () => {
  const file = await writeCsv('a', 'Invoice #7 - 100% Müller?.pdf');

  expect(listFakeFiles()).toEqual([fileURLToPath(file.uri)]);
  expect(listFakeFiles()[0]).toMatch(
    /^\/app\/cache\/.+\/Invoice #7 - 100% Müller\?\.pdf$/,
  );
});

test('keeps two files of the same name apart', async () => {
  const firstFile = await writeCsv('first');
  await writeCsv('second');

  expect(await files.readBase64(firstFile.uri)).toBe(btoa('first'));
});

test('removeFile is idempotent', async () => {
  const file = await writeCsv('a');

  await files.removeFile(file.uri);
  await files.removeFile(file.uri);

  expect(listFakeFiles()).toEqual([]);
});

test('rejects a write to a full disk', async () => {
  jest.spyOn(fakeFs, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(writeCsv('a')).rejects.toMatchObject({
    name: 'UserFacingError',
    code: 'file-not-saved',
  });
});

test('rejects a read of a missing file', async () => {
  await expect(files.readBase64('file:///missing')).rejects.toMatchObject({
    code: 'file-unreadable',
  });
});

test('removes only the temporary files that are over a day old', async () => {
  jest.useFakeTimers({ now: 0 });
  writeFakeFile('/app/documents/media/photo.jpg', 'photo');
  await writeCsv('expired');
  jest.setSystemTime(2 * HOUR_MS);
  const recentFile = await writeCsv('recent');
  jest.setSystemTime(25 * HOUR_MS);

  await removeExpiredTemporaryFiles();

  expect(listFakeFiles()).toEqual([
    '/app/documents/media/photo.jpg',
    fileURLToPath(recentFile.uri),
  ]);
});

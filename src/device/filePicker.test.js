import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { writeFakeFile } from '../../test/native/fakes/fileSystem.js';
import { filePicker } from './filePicker.js';
import { files } from './files.js';

const createPickerError = code => Object.assign(new Error(code), { code });

beforeEach(() => {
  writeFakeFile('/app/cache/local copy/import', 'name,email');
  pick.mockResolvedValue([
    {
      uri: 'content://drive/7',
      name: 'My clients.csv',
      type: 'text/csv',
      size: null,
    },
  ]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app/cache/local%20copy/import' },
  ]);
});

test('returns a readable local copy', async () => {
  const file = await filePicker.pickFile();

  expect(await files.readBase64(file.uri)).toBe(btoa('name,email'));
});

test('measures the size that the provider did not report', async () => {
  expect(await filePicker.pickFile()).toMatchObject({
    name: 'My clients.csv',
    mimeType: 'text/csv',
    size: 10,
  });
});

test('returns null on cancel', async () => {
  pick.mockRejectedValueOnce(createPickerError('OPERATION_CANCELED'));

  expect(await filePicker.pickFile()).toBeNull();
});

test('rejects a picker error', async () => {
  pick.mockRejectedValueOnce(createPickerError('UNABLE_TO_OPEN_FILE_TYPE'));

  await expect(filePicker.pickFile()).rejects.toMatchObject({
    code: 'file-not-picked',
  });
});

test('rejects a copy that resolves with an error', async () => {
  keepLocalCopy.mockResolvedValueOnce([
    { status: 'error', copyError: 'offline' },
  ]);

  await expect(filePicker.pickFile()).rejects.toMatchObject({
    code: 'file-not-picked',
  });
});

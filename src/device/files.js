import { withErrorCode } from './errors.js';
import { fs, removePath, toPath, toUri } from './fileSystem.js';
import { createTemporaryPath } from './temporaryFiles.js';

const readBase64 = uri => fs.readFile(toPath(uri), 'base64');

const writeTemporaryFile = async ({ fileName, mimeType, base64, text }) => {
  const path = await createTemporaryPath(fileName);
  await fs.writeFile(
    path,
    text ?? base64,
    text === undefined ? 'base64' : 'utf8',
  );
  return { uri: toUri(path), mimeType };
};

const removeFile = uri => removePath(toPath(uri));

export const files = {
  readBase64: withErrorCode('file-unreadable', readBase64),
  writeTemporaryFile: withErrorCode('file-not-saved', writeTemporaryFile),
  removeFile: withErrorCode('file-not-removed', removeFile),
};

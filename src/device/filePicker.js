import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { withErrorCode } from './errors.js';
import { fs, toPath } from './fileSystem.js';
import { moveToTemporaryFile } from './temporaryFiles.js';

// The picked name comes from another app, so it is never used in a path.
const COPY_NAME = 'import';

// No type filter: providers disagree on the MIME types of CSV and vCard files.
const pickDocument = async () => {
  try {
    const [document] = await pick();
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

const pickFile = async () => {
  const document = await pickDocument();
  if (!document) {
    return null;
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const uri = await moveToTemporaryFile(copy.localUri, COPY_NAME);
  // A provider may report no size.
  const { size } = await fs.stat(toPath(uri));
  return {
    uri,
    mimeType: document.type ?? 'application/octet-stream',
    name: document.name ?? COPY_NAME,
    size,
  };
};

export const filePicker = {
  pickFile: withErrorCode('file-not-picked', pickFile),
};

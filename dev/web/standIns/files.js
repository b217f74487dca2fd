import { UserFacingError } from '@chalkbill/core';

const fileNamesByUri = new Map();

/** Wraps a Blob as the services' `{uri, mimeType}` file. */
export const createFile = (blob, fileName) => {
  const uri = URL.createObjectURL(blob);
  fileNamesByUri.set(uri, fileName);
  return { uri, mimeType: blob.type };
};

export const getFileName = uri => fileNamesByUri.get(uri);

export const readBlob = async uri => {
  try {
    const response = await fetch(uri);
    return await response.blob();
  } catch (cause) {
    throw new UserFacingError('file-unreadable', "Couldn't read that file.", {
      cause,
    });
  }
};

const encodeBase64 = blob =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',').at(-1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

const decodeBase64 = base64 =>
  Uint8Array.from(atob(base64), character => character.charCodeAt(0));

export const files = {
  readBase64: async uri => encodeBase64(await readBlob(uri)),
  writeTemporaryFile: async ({ fileName, mimeType, base64, text }) =>
    createFile(
      new Blob([text ?? decodeBase64(base64)], { type: mimeType }),
      fileName,
    ),
  removeFile: async uri => {
    fileNamesByUri.delete(uri);
    URL.revokeObjectURL(uri);
  },
};

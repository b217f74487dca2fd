import { createPageImages, createPdf } from '../pdf/index.js';
import { readPrintRequest } from './printRequest.js';

const createFiles = async (services, request, fileType) => {
  if (fileType === 'image') {
    return createPageImages(services, request);
  }
  const { file } = await createPdf(services, request);
  return [file];
};

/**
 * Prints a document and opens the share sheet. `fileType` is 'pdf' or 'image'.
 * Resolves to 'shared', 'cancelled' or 'unknown', and records nothing.
 */
export const shareDocument =
  ({ fileType, message, ...printOptions }) =>
  async (dispatch, getState, services) => {
    const request = await dispatch(readPrintRequest(printOptions));
    const files = await createFiles(services, request, fileType);
    return services.share.shareFiles({ files, message });
  };

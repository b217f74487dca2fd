import { getPrintedVersion } from '@chalkbill/core';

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
 * `result` is 'shared', 'cancelled' or 'unknown'. Nothing is recorded.
 */
export const shareDocument =
  ({ fileType, message, ...printOptions }) =>
  async (dispatch, getState, services) => {
    const request = await dispatch(readPrintRequest(printOptions));
    const files = await createFiles(services, request, fileType);
    const result = await services.share.shareFiles({ files, message });
    return { result, printedVersion: getPrintedVersion(request.document) };
  };

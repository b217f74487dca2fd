import { selectLocaleSettings } from '../../store/index.js';
import { readDocument } from '../documents/index.js';
import { readMedia } from '../media/index.js';
import { listMediaIds } from '../pdf/index.js';

/** Builds the argument of `createPdf`. `templateId` applies to this print only. */
export const readPrintRequest =
  ({ documentId, templateId, format, purpose }) =>
  async (dispatch, getState) => {
    const { document, sourceEstimate } = await dispatch(
      readDocument(documentId),
    );
    const mediaById = await dispatch(readMedia(listMediaIds(document)));
    return {
      document: { ...document, templateId },
      media: Object.values(mediaById),
      locale: selectLocaleSettings(getState()).locale,
      format,
      purpose,
      sourceEstimate,
    };
  };

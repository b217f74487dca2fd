import { getOpenAccount, runForAccount } from '../../store/index.js';
import { saveDocument } from '../documents/index.js';
import { savePrintedPhoto } from '../media/index.js';

/** Resolves to the job's photos that are on this phone, as files. */
export const listJobPhotos = async (mediaStore, photoIds) => {
  const photos = await Promise.all(
    photoIds.map(async id => ({
      uri: await mediaStore.getUri(id),
      mimeType: id.endsWith('.png') ? 'image/png' : 'image/jpeg',
    })),
  );
  return photos.filter(photo => photo.uri !== null);
};

const ensurePrintedPhotos =
  ({ printedPhotoIds, jobInput }) =>
  async (dispatch, getState, { mediaStore }) => {
    if (printedPhotoIds.length > 0) {
      return printedPhotoIds;
    }
    const photos = await listJobPhotos(mediaStore, jobInput?.photoIds ?? []);
    return Promise.all(photos.map(photo => dispatch(savePrintedPhoto(photo))));
  };

/** Photos become records of the account only here, so an abandoned draft uploads none. */
export const saveEditedDocument =
  (document, { shouldPrintPhotos }) =>
  async dispatch => {
    const account = dispatch(getOpenAccount());
    const printedPhotoIds = shouldPrintPhotos
      ? await dispatch(ensurePrintedPhotos(document))
      : [];
    return dispatch(
      runForAccount(
        account.uid,
        saveDocument({ ...document, printedPhotoIds }),
      ),
    );
  };

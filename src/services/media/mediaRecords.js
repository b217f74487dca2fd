import { LIMITS, createId } from '@chalkbill/core';

import { getOpenAccount, runTransaction } from '../../store/index.js';
import { fitImage } from './fitImage.js';

const JPEG = 'image/jpeg';
const PNG = 'image/png';
const ENVELOPE_BYTES = 5000;
const BANNER_ASPECT_RATIO = 3;

const PHOTO_TARGETS = {
  full: { mimeType: JPEG, maxDimension: 1200, quality: 0.7 },
  thumbnail: {
    mimeType: JPEG,
    maxDimension: 480,
    quality: 0.5,
    maxBase64Length: 40000,
  },
};

const getLogoTargets = image => {
  // A PNG stays a PNG to keep its transparency.
  const mimeType = image.mimeType === PNG ? PNG : JPEG;
  const isBanner = image.width > image.height * BANNER_ASPECT_RATIO;
  return {
    full: { mimeType, maxDimension: isBanner ? 1024 : 512, quality: 0.85 },
    thumbnail: {
      mimeType,
      maxDimension: isBanner ? 320 : 128,
      quality: 0.7,
      maxBase64Length: 9000,
    },
  };
};

const saveImage = (image, targets) => async (dispatch, getState, services) => {
  const account = dispatch(getOpenAccount());
  const { mimeType, base64 } = await fitImage(
    services,
    image,
    targets.thumbnail,
  );
  const fullImage = await fitImage(services, image, {
    ...targets.full,
    maxBase64Length: LIMITS.mediaRecordBytes - ENVELOPE_BYTES - base64.length,
  });
  const id = createId();
  await account.runTransaction(async transaction => {
    await transaction.saveRecord('media', {
      id,
      ...fullImage,
      thumbnail: { mimeType, base64 },
    });
    await transaction.loadRecord('media', id);
  });
  return id;
};

/**
 * A replaced logo is never deleted: a document that shows it may exist only on
 * another phone.
 */
export const saveLogo = image => saveImage(image, getLogoTargets(image));

export const savePrintedPhoto = image => saveImage(image, PHOTO_TARGETS);

/** Resolves to {[id]: record}, without the ids that are missing on this phone. */
export const readMedia = ids =>
  runTransaction(async transaction => {
    const records = await Promise.all(
      ids.map(id => transaction.findLiveRecord('media', id)),
    );
    return Object.fromEntries(
      records.filter(Boolean).map(record => [record.id, record]),
    );
  });

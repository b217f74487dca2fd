import { renderDocument } from '@chalkbill/core';

const toDataUri = image =>
  image ? `data:${image.mimeType};base64,${image.base64}` : null;

/** Returns the ids of the media records that `document` prints. */
export const listMediaIds = ({ businessSnapshot, printedPhotoIds }) =>
  [businessSnapshot.logoId, ...printedPhotoIds].filter(Boolean);

/** Embeds the logo and photos as data URIs. An image missing from `media` is omitted. */
export function attachImages(document, media) {
  const findRecord = id => media.find(record => record?.id === id);
  const logo = findRecord(document.businessSnapshot.logoId);
  const photos = document.printedPhotoIds.map(findRecord).filter(Boolean);
  return {
    ...document,
    businessSnapshot: {
      ...document.businessSnapshot,
      logoUrl: toDataUri(logo),
      logoThumbnailUrl: toDataUri(logo?.thumbnail),
    },
    printedPhotos: photos.map(photo => ({
      url: toDataUri(photo),
      thumbnailUrl: toDataUri(photo.thumbnail),
    })),
  };
}

/** Renders the HTML that `createPdf` prints, for the preview. */
export const renderHtml = ({ document, media, ...options }) =>
  renderDocument(attachImages(document, media), options);

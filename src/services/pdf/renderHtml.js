import { renderDocument, toDataUri } from '@chalkbill/core';

const toImageUrl = image => (image ? toDataUri(image) : null);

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
      logoUrl: toImageUrl(logo),
      logoThumbnailUrl: toImageUrl(logo?.thumbnail),
    },
    printedPhotos: photos.map(photo => ({
      url: toImageUrl(photo),
      thumbnailUrl: toImageUrl(photo.thumbnail),
    })),
  };
}

/** Renders the HTML that `createPdf` prints, for the preview. */
export const renderHtml = ({ document, media, ...options }) =>
  renderDocument(attachImages(document, media), options);

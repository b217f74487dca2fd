const IMAGE_DATA_URI = /^data:image\/[a-z+]+;base64,[A-Za-z0-9+/]/;

// A larger full-size logo would outweigh the rest of a Mobile PDF.
const MAX_MOBILE_LOGO_URL_LENGTH = 4000;

const isImageDataUri = url => IMAGE_DATA_URI.test(url);

export function selectLogoUrl({ logoUrl, logoThumbnailUrl }, format) {
  const isSmallLogo = logoUrl?.length <= MAX_MOBILE_LOGO_URL_LENGTH;
  const candidates =
    format === 'mobile'
      ? [logoThumbnailUrl, isSmallLogo ? logoUrl : null]
      : [logoUrl];
  return candidates.find(isImageDataUri) ?? null;
}

export function selectPhotoUrls({ printedPhotos = [] }, format) {
  return printedPhotos
    .map(({ url, thumbnailUrl }) =>
      format === 'mobile' ? thumbnailUrl ?? url : url,
    )
    .filter(isImageDataUri);
}

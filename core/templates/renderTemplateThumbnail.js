import { getTemplate } from './catalog.js';
import { renderMarkup } from './htmlPage.js';
import { buildPalette } from './palette.js';

const THUMBNAIL_LAYOUT = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 140"><rect width="100" height="140" fill="{{paper}}"/>{{>shapes}}</svg>`;

/** Returns an SVG sketch of the template's layout in `brandColor`. */
export function renderTemplateThumbnail(templateId, { brandColor } = {}) {
  return renderMarkup(THUMBNAIL_LAYOUT, buildPalette(brandColor), {
    shapes: getTemplate(templateId).thumbnail,
  });
}

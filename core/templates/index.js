export { getTemplate, templates } from './catalog.js';
export { composeMessage } from './composeMessage.js';
export { fitPageSize } from './fitPageSize.js';
export { buildDocumentName, buildFileName } from './naming.js';
export { getPageMargin, pageSize } from './pageFormats.js';
export { DEFAULT_BRAND_COLOR } from './palette.js';
export { renderDocument } from './renderDocument.js';
export { renderFooterLabel } from './renderFooterLabel.js';
export { renderTemplateThumbnail } from './renderTemplateThumbnail.js';

export { createPageImages } from './createPageImages.js';
export { createPdf } from './createPdf.js';
export { listMediaIds, renderHtml } from './renderHtml.js';

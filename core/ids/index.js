export { createId, deriveId } from './ids.js';
export { indexById } from './indexById.js';

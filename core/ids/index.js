export { createId, deriveId } from './ids.js';

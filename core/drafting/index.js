export { applyChanges } from './applyChanges.js';
export { createDraftingContext } from './context.js';
export { groundDraft } from './groundDraft.js';
export { groundRevision } from './groundRevision.js';
export { EMPTY_DRAFT_MESSAGE, EMPTY_REVISION_MESSAGE } from './notices.js';
export { buildDraftPrompt, buildRevisionPrompt } from './prompt.js';
export {
  MAX_PHOTO_BASE64_LENGTH,
  generateRequestSchema,
  reviseRequestSchema,
  toRevisionLines,
} from './requests.js';

export * from './editorValues.js';
export * from './lineEdits.js';
export * from './lineValues.js';
export * from './liveTotals.js';
export * from './revision.js';
export * from './saveEdits.js';
export * from './unsavedDrafts.js';

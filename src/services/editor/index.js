export * from './editorValues.js';
export * from './unsavedDrafts.js';

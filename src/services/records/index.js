export * from './problems.js';
export * from './records.js';
export * from './unsavedInput.js';

export * from './problems.js';
export * from './recordLimits.js';
export * from './records.js';
export * from './unsavedInput.js';

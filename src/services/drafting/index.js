export * from './recordings.js';
export * from './transcription.js';

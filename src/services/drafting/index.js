export * from './generateDraft.js';
export {
  clearPendingRequest,
  selectPendingRequestId,
} from './generationRequest.js';
export * from './jobs.js';
export * from './recordings.js';
export * from './transcription.js';
